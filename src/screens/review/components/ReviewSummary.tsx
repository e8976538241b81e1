// The end of a review: the score, when the next card is due, and the words that were missed.
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { EmptyState } from '../../../components/EmptyState';
import { GroupLabel, Row } from '../../../components/Row';
import { ScoreCard } from '../../../components/ScoreCard';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { describeDueTime, describePercentage } from '../../../i18n/describe';
import { useMessages } from '../../../i18n/useMessages';
import { listQueuedIds } from '../../../lib/scheduling/cursor';
import { getFirstDueTime } from '../../../lib/scheduling/queue';
import type { StackNavigation } from '../../../navigation/routes';
import { continueReview } from '../../../store/commands/review';
import { selectQueue } from '../../../store/selectors/queue';
import type { ReviewSession } from '../../../store/slices';
import { LinkedWordRow } from '../../shared/components/LinkedWordRow';
import { useCurrentTime } from '../../shared/hooks/useCurrentTime';
import { useFocusedState } from '../../shared/hooks/useFocusedState';
import { useRunCommand } from '../../shared/hooks/useRunCommand';
import { summarizeAnswers } from '../summarizeAnswers';

export function ReviewSummary({
  session,
  undoButton,
}: {
  session: ReviewSession;
  undoButton: ReactNode;
}): ReactElement {
  const messages = useMessages();
  const { review, format } = messages;
  const navigation = useNavigation<StackNavigation>();
  const runCommand = useRunCommand();
  const state = useFocusedState();
  const now = useCurrentTime();
  const { deckId, isBatch = false } = session.scope;
  const queue = useMemo(() => selectQueue(state, now, deckId), [state, now, deckId]);
  const summary = summarizeAnswers(session.answers);
  const firstDueTime = getFirstDueTime(queue, now);
  const furtherCardCount = listQueuedIds(queue, isBatch).length || queue.waitingStepIds.length;

  const header = (
    <>
      {session.answers.length === 0 && (
        <EmptyState
          icon="checkCircle"
          title={review.nothingDueTitle}
          message={review.nothingDueMessage}
        />
      )}
      {summary.reviewedCount > 0 && (
        <>
          <ScoreCard
            score={describePercentage(summary.correctFraction * 100, messages)}
            caption={review.correct}
            fraction={summary.correctFraction}
          />
          <Row title={review.reviewed} value={format.formatNumber(summary.reviewedCount)} />
        </>
      )}
      {summary.knownCount > 0 && (
        <Row title={review.markedKnown} value={format.formatNumber(summary.knownCount)} />
      )}
      <Row
        title={review.nextDue}
        value={
          firstDueTime === undefined
            ? review.nothingScheduled
            : describeDueTime(firstDueTime, now, messages)
        }
      />
      {summary.missedWordIds.length > 0 && <GroupLabel>{review.missedWords}</GroupLabel>}
    </>
  );
  const footer = (
    <DoubleTapGuard className="gap-2">
      {furtherCardCount > 0 && (
        <ActionButton
          label={review.goOnNow(furtherCardCount)}
          appearance="neutral"
          onPress={() => runCommand(continueReview())}
        />
      )}
      <ActionButton
        label={review.backToToday}
        onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
      />
    </DoubleTapGuard>
  );
  return (
    <ScreenLayout
      title={review.summaryTitle}
      backIcon="close"
      onBack={navigation.goBack}
      actions={undoButton}
      footer={footer}
      isScrollable={false}
    >
      <FlatList
        data={summary.missedWordIds}
        keyExtractor={wordId => wordId}
        renderItem={({ item }) => <LinkedWordRow wordId={item} />}
        ListHeaderComponent={header}
      />
    </ScreenLayout>
  );
}
