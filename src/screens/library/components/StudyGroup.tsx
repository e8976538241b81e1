// A word's study state and its known switch.
import type { ReactElement } from 'react';

import { GroupLabel, Row } from '../../../components/Row';
import { SwitchRow } from '../../../components/SwitchRow';
import { describeDueTime } from '../../../i18n/describe';
import { useMessages } from '../../../i18n/useMessages';
import { getDueTime } from '../../../lib/scheduling/queue';
import { setKnown } from '../../../store/commands/cards';
import { useAppSelector } from '../../../store/hooks';
import { selectCard } from '../../../store/selectors/words';
import { useCurrentTime } from '../../shared/hooks/useCurrentTime';
import { useRunCommand } from '../../shared/hooks/useRunCommand';

export function StudyGroup({ wordId }: { wordId: string }): ReactElement {
  const messages = useMessages();
  const { word } = messages;
  const runCommand = useRunCommand();
  const now = useCurrentTime();
  const card = useAppSelector(state => selectCard(state, wordId));
  return (
    <>
      <GroupLabel>{word.study}</GroupLabel>
      {card && card.state !== 'new' ? (
        <Row
          title={word.phases[card.state]}
          subtitle={word.history(card.reps, card.lapses)}
          value={
            card.known ? undefined : word.due(describeDueTime(getDueTime(card), now, messages))
          }
        />
      ) : (
        <Row title={word.phases.new} />
      )}
      <SwitchRow
        title={word.known}
        subtitle={word.knownHint}
        isOn={card?.known ?? false}
        onChange={isOn => runCommand(setKnown([wordId], isOn))}
      />
    </>
  );
}
