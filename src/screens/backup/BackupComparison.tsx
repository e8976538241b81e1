// A table of what a backup holds beside what is on the phone.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StyledText } from '../../components/StyledText';
import { useMessages } from '../../i18n/useMessages';
import type { Snapshot } from '../../lib/records';
import { useServices } from '../shared/hooks/useServices';

function TableRow({
  cells,
  isHeader = false,
}: {
  cells: string[];
  isHeader?: boolean;
}): ReactElement {
  return (
    <View role="row" accessible className="flex-row items-center gap-2 border-b border-rule py-2">
      {cells.map((cell, index) => (
        <StyledText
          key={index}
          role="cell"
          variant={isHeader ? 'label' : 'body'}
          color={isHeader ? 'inkFaint' : 'ink'}
          className={index === 0 ? 'flex-[3]' : 'flex-[2] text-right'}
        >
          {cell}
        </StyledText>
      ))}
    </View>
  );
}

export function BackupComparison({ snapshot }: { snapshot: Snapshot }): ReactElement {
  const { backup, format } = useMessages();
  const { repository } = useServices();
  const local = repository.getUserData();
  const rows: [label: string, backupCount: number, localCount: number][] = [
    [backup.counts.cards, snapshot.cardStates.length, local.cards.size],
    [backup.counts.logs, snapshot.reviewLogs.length, repository.countLogs()],
    [backup.counts.decks, snapshot.userDecks.length, local.decks.size],
    [backup.counts.userWords, snapshot.userWords.length, local.userWords.size],
    [backup.counts.readings, snapshot.readings.length, local.readings.size],
  ];
  return (
    <View role="table" className="px-5">
      <TableRow cells={['', backup.inBackup, backup.onPhone]} isHeader />
      {rows.map(([label, ...counts]) => (
        <TableRow key={label} cells={[label, ...counts.map(format.formatNumber)]} />
      ))}
    </View>
  );
}
