// Marks whole HSK levels as known.
import type { ReactElement } from 'react';

import { BottomSheet } from '../../../components/BottomSheet';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { SheetHeading, SheetRows } from '../../../components/SheetParts';
import { useMessages } from '../../../i18n/useMessages';
import { formatLevel, getLevelDeckId, HSK_LEVELS, type HskLevel } from '../../../lib/content';
import { setKnown, undoBulkKnown } from '../../../store/commands/cards';
import { useAppSelector } from '../../../store/hooks';
import { selectDeckWordIds } from '../../../store/selectors/decks';
import { useRunCommand } from '../../shared/hooks/useRunCommand';

function LevelRow({ level }: { level: HskLevel }): ReactElement {
  const { reader } = useMessages();
  const runCommand = useRunCommand();
  const wordIds = useAppSelector(state => selectDeckWordIds(state, getLevelDeckId(level)));
  const cards = useAppSelector(state => state.userData.cards);
  const knownCount = wordIds.filter(wordId => cards.get(wordId)?.known).length;
  const isKnown = knownCount === wordIds.length;
  return (
    <ChoiceRow
      role="checkbox"
      title={formatLevel(level)}
      subtitle={reader.knownOfLevel(knownCount, wordIds.length)}
      isSelected={isKnown}
      onPress={() => runCommand(isKnown ? undoBulkKnown(wordIds) : setKnown(wordIds, true))}
    />
  );
}

export function KnownLevelsSheet({ onClosed }: { onClosed(): void }): ReactElement {
  const { reader } = useMessages();
  return (
    <BottomSheet label={reader.markLevelsKnown} onClosed={onClosed}>
      <SheetHeading title={reader.markLevelsKnown} message={reader.markLevelsHint} />
      <SheetRows>
        {HSK_LEVELS.map(level => (
          <LevelRow key={level} level={level} />
        ))}
      </SheetRows>
    </BottomSheet>
  );
}
