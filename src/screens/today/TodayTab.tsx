// Today: what is due, the started decks, the week ahead and recent readings.
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { GroupLabel, Row } from '../../components/Row';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StyledText } from '../../components/StyledText';
import { useMessages } from '../../i18n/useMessages';
import { getStudyDay } from '../../lib/scheduling/studyDay';
import type { StackNavigation } from '../../navigation/routes';
import { selectDeck } from '../../store/selectors/decks';
import { selectQueue } from '../../store/selectors/queue';
import { selectReadings } from '../../store/selectors/readings';
import { DailyLimitRow } from '../shared/components/DailyLimitRow';
import { ReadingRow } from '../shared/components/ReadingRow';
import { useCurrentTime } from '../shared/hooks/useCurrentTime';
import { useFocusedState } from '../shared/hooks/useFocusedState';
import { ForecastChart } from './components/ForecastChart';
import { StartedDeckRow } from './components/StartedDeckRow';
import { StudyStatus } from './components/StudyStatus';

const RECENT_READING_COUNT = 3;

export function TodayTab(): ReactElement {
  const { today, format } = useMessages();
  const navigation = useNavigation<StackNavigation>();
  const state = useFocusedState();
  const now = useCurrentTime();
  const queue = useMemo(() => selectQueue(state, now), [state, now]);
  const startedDecks = state.userData.studyState.startedDeckIds.flatMap(
    deckId => selectDeck(state, deckId) ?? [],
  );
  const recentReadings = selectReadings(state).slice(0, RECENT_READING_COUNT);

  return (
    <ScreenLayout
      isTab
      title={
        <StyledText variant="label" color="inkFaint">
          {format.formatLongDate(now)}
        </StyledText>
      }
    >
      <StudyStatus queue={queue} now={now} hasDecks={startedDecks.length > 0} />
      <DailyLimitRow />

      {startedDecks.length > 0 && <GroupLabel>{today.startedDecks}</GroupLabel>}
      {startedDecks.map(deck => (
        <StartedDeckRow key={deck.id} deck={deck} />
      ))}

      {startedDecks.length > 1 && (
        <StyledText variant="footnote" color="inkFaint" className="px-4 pt-2">
          {today.deckOrderHint}
        </StyledText>
      )}

      {queue.forecast.some(count => count > 0) && (
        <>
          <GroupLabel>{today.forecast}</GroupLabel>
          <ForecastChart counts={queue.forecast} firstStudyDay={getStudyDay(now)} />
        </>
      )}

      <GroupLabel>{today.recentReadings}</GroupLabel>
      {recentReadings.map(reading => (
        <ReadingRow key={reading.id} reading={reading} />
      ))}
      {recentReadings.length === 0 && (
        <Row
          title={today.firstReading}
          subtitle={today.firstReadingHint}
          onPress={() => navigation.navigate('Tabs', { screen: 'Reader' })}
        />
      )}
    </ScreenLayout>
  );
}
