// The top of Today: cards to study, all done, or no decks yet.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { LineIcon } from '../../../components/LineIcon';
import { StyledText } from '../../../components/StyledText';
import { Touchable } from '../../../components/Touchable';
import { describeDueTime } from '../../../i18n/describe';
import { useMessages } from '../../../i18n/useMessages';
import { BACKLOG_BATCH_SIZE } from '../../../lib/limits';
import { countDueCards, type StudyQueue } from '../../../lib/scheduling/queue';
import type { StackNavigation } from '../../../navigation/routes';
import { useStartReview } from '../../shared/hooks/useStartReview';

const NO_BREAK_SPACE = '\u00a0';

function Headline({
  before,
  emphasis,
  after,
}: {
  before: string;
  emphasis?: string;
  after?: string;
}): ReactElement {
  return (
    <StyledText role="heading" variant="headline">
      {before}
      <StyledText variant="headline" color="action">
        {emphasis?.replace(/ /g, NO_BREAK_SPACE)}
      </StyledText>
      {after}
    </StyledText>
  );
}

function CardsToStudy({
  dueCount,
  newCount,
}: {
  dueCount: number;
  newCount: number;
}): ReactElement {
  const { today, common } = useMessages();
  const startReview = useStartReview();
  return (
    <>
      <Headline
        before={today.headlineBefore}
        emphasis={common.cardCount(dueCount + newCount)}
        after={today.headlineAfter}
      />
      <Touchable
        onPress={() => startReview({})}
        className="mt-2"
        surfaceClassName="flex-row items-center gap-3 rounded-2xl bg-action p-5"
      >
        <View className="flex-1 gap-0.5">
          <StyledText variant="title" color="onAction">
            {today.startReview}
          </StyledText>
          <StyledText color="onAction">{today.counts(dueCount, newCount)}</StyledText>
        </View>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-onAction">
          <LineIcon name="forward" color="action" />
        </View>
      </Touchable>
      {dueCount > BACKLOG_BATCH_SIZE && (
        <ActionButton
          label={today.reviewBatch(BACKLOG_BATCH_SIZE)}
          appearance="neutral"
          onPress={() => startReview({ isBatch: true })}
        />
      )}
    </>
  );
}

function AllDone({ queue, now }: { queue: StudyQueue; now: number }): ReactElement {
  const messages = useMessages();
  const { today } = messages;
  const startReview = useStartReview();
  if (queue.nextDueTime === undefined) {
    return (
      <>
        <Headline before={today.doneHeadline} />
        <StyledText color="inkSoft">{today.nothingScheduled}</StyledText>
      </>
    );
  }
  return (
    <>
      <Headline
        before={`${today.doneHeadline}\n${today.nextDueBefore}`}
        emphasis={describeDueTime(queue.nextDueTime, now, messages)}
        after="."
      />
      {queue.waitingStepIds.length > 0 && (
        <ActionButton
          label={messages.review.goOnNow(queue.waitingStepIds.length)}
          appearance="neutral"
          onPress={() => startReview({ startsEarly: true })}
          className="mt-2"
        />
      )}
    </>
  );
}

function NoDecks(): ReactElement {
  const { today, decks } = useMessages();
  const navigation = useNavigation<StackNavigation>();
  return (
    <>
      <Headline before={today.noDecksTitle} />
      <StyledText color="inkSoft">{today.noDecksMessage}</StyledText>
      <ActionButton
        label={today.browseDecks}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Library', params: { segment: 'decks' } })
        }
        className="mt-2"
      />
      <ActionButton
        label={decks.pasteList}
        appearance="neutral"
        onPress={() => navigation.navigate('PasteList', {})}
      />
    </>
  );
}

interface StudyStatusProps {
  queue: StudyQueue;
  now: number;
  hasDecks: boolean;
}

export function StudyStatus({ queue, now, hasDecks }: StudyStatusProps): ReactElement {
  const dueCount = countDueCards(queue);
  const newCount = queue.newIds.length;
  let status = <NoDecks />;
  if (dueCount + newCount > 0) status = <CardsToStudy dueCount={dueCount} newCount={newCount} />;
  else if (hasDecks || queue.nextDueTime !== undefined) {
    status = <AllDone queue={queue} now={now} />;
  }
  return <View className="gap-3 px-4 pb-3">{status}</View>;
}
