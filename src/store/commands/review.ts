// Commands of the review session. Every answer is stored before the next card is shown.
import { createNewCard, hasFlagOrAnnotation, isOnStep } from '../../lib/cards';
import { createRandomId } from '../../lib/ids';
import type { CardState, Rating, ReviewLog } from '../../lib/records';
import { consumeAllowance, refreshAllowance } from '../../lib/scheduling/allowance';
import {
  advanceCursor,
  createCursor,
  queueWaitingSteps,
  type Cursor,
} from '../../lib/scheduling/cursor';
import { gradeCard } from '../../lib/scheduling/grading';
import { getStudyDay } from '../../lib/scheduling/studyDay';
import { selectQueue } from '../selectors/queue';
import { selectCard } from '../selectors/words';
import { reviewChanged, type ReviewAnswer, type ReviewScope, type ReviewSession } from '../slices';
import type { Command, RootState } from '../store';
import { createKnownChanges, getOrCreateCard } from './cards';
import { setDeckStarted } from './decks';
import { commitChanges } from './storage';

function createFirstCursor(state: RootState, scope: ReviewScope, now: number): Cursor {
  const queue = selectQueue(state, now, scope.deckId);
  const cursor = createCursor(queue, getStudyDay(now), scope.isBatch ?? false);
  const isEarly = scope.startsEarly && cursor.queuedIds.length === 0;
  return advanceCursor(
    isEarly ? queueWaitingSteps(cursor, queue) : cursor,
    state.userData.cards,
    now,
  );
}

/** Studying a deck also starts it. */
export function startReview(scope: ReviewScope): Command {
  return (dispatch, getState, { clock }) => {
    if (scope.deckId !== undefined) dispatch(setDeckStarted(scope.deckId, true));
    const cursor = createFirstCursor(getState(), scope, clock.getTime());
    dispatch(reviewChanged({ scope, cursor, answers: [] }));
  };
}

/** Goes on from the summary: with the cards that are due by now, or else with the waiting steps. */
export function continueReview(): Command {
  return (dispatch, getState, { clock }) => {
    const { review } = getState();
    if (!review) return;
    const cursor = createFirstCursor(
      getState(),
      { ...review.scope, startsEarly: true },
      clock.getTime(),
    );
    dispatch(reviewChanged({ ...review, cursor }));
  };
}

function getCursorAfterAnswer(
  state: RootState,
  session: ReviewSession,
  card: CardState,
  now: number,
): Cursor {
  const { cursor, scope } = session;
  // A new study day brings newly due cards and a new allowance.
  if (getStudyDay(now) !== cursor.studyDay && !scope.isBatch) {
    return createFirstCursor(state, { deckId: scope.deckId }, now);
  }
  const stepIds = isOnStep(card) ? [...cursor.stepIds, card.wordId] : cursor.stepIds;
  return advanceCursor({ ...cursor, stepIds }, state.userData.cards, now);
}

function commitAnswer(
  session: ReviewSession,
  card: CardState,
  log: ReviewLog | undefined,
  now: number,
): Command {
  return (dispatch, getState) => {
    const { studyState } = getState().userData;
    const previousCard = selectCard(getState(), card.wordId);
    const isFirstGrade = log !== undefined && (previousCard?.state ?? 'new') === 'new';
    dispatch(
      commitChanges({
        put: { cards: [card] },
        addedLog: log,
        studyState: isFirstGrade
          ? { ...studyState, allowance: consumeAllowance(studyState.allowance, getStudyDay(now)) }
          : undefined,
      }),
    );
    const answer = {
      wordId: card.wordId,
      log,
      previousCard,
      previousAllowance: studyState.allowance,
      previousCursor: session.cursor,
    };
    const cursor = getCursorAfterAnswer(getState(), session, card, now);
    dispatch(reviewChanged({ ...session, cursor, answers: [...session.answers, answer] }));
  };
}

/** `shownCursor` is the cursor on screen. A second tap still carries the old one and is ignored. */
export function gradeCurrentCard(shownCursor: Cursor, rating: Rating): Command {
  return (dispatch, getState, { clock }) => {
    const { review, userData } = getState();
    if (review?.cursor !== shownCursor || shownCursor.currentId === undefined) return;
    const now = clock.getTime();
    const currentCard = getOrCreateCard(getState(), shownCursor.currentId, now);
    const { card, log } = gradeCard(currentCard, rating, now, userData.settings.retention);
    dispatch(commitAnswer(review, card, { id: createRandomId(), ...log }, now));
  };
}

export function markCurrentCardKnown(shownCursor: Cursor): Command {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const wordId = shownCursor.currentId;
    if (state.review?.cursor !== shownCursor || wordId === undefined) return;
    const now = clock.getTime();
    const [card = getOrCreateCard(state, wordId, now)] = createKnownChanges(
      state,
      [wordId],
      true,
      now,
    );
    dispatch(commitAnswer(state.review, card, undefined, now));
  };
}

/** Reverts only what `answer` changed, so a star or a note that was added since then stays. */
function revertAnswer(card: CardState, answer: ReviewAnswer, now: number): CardState {
  const previousCard = answer.previousCard ?? createNewCard(card.wordId, now);
  const { known, knownChangedAt } = answer.log ? card : previousCard;
  const { starred, starredChangedAt, note, sentence } = card;
  return { ...previousCard, known, knownChangedAt, starred, starredChangedAt, note, sentence };
}

export function undoLastAnswer(): Command {
  return (dispatch, getState, { clock }) => {
    const { review, userData } = getState();
    const answer = review?.answers[review.answers.length - 1];
    if (!review || !answer) return;
    const now = clock.getTime();
    const card = revertAnswer(getOrCreateCard(getState(), answer.wordId, now), answer, now);
    const keepsCard = answer.previousCard !== undefined || hasFlagOrAnnotation(card);
    dispatch(
      commitChanges({
        ...(keepsCard ? { put: { cards: [card] } } : { remove: { cards: [card.wordId] } }),
        removedLogId: answer.log?.id,
        studyState: { ...userData.studyState, allowance: answer.previousAllowance },
      }),
    );
    const answers = review.answers.slice(0, -1);
    dispatch(reviewChanged({ ...review, cursor: answer.previousCursor, answers }));
  };
}

/** Stores the study day that the clock shows. A clock set back is detected by comparing with it. */
export function recordStudyDay(): Command {
  return (dispatch, getState, { clock }) => {
    const { cards, studyState } = getState().userData;
    const studyDay = getStudyDay(clock.getTime());
    const allowance = refreshAllowance(studyState.allowance, cards.values(), studyDay);
    if (allowance === studyState.allowance) return;
    dispatch(commitChanges({ studyState: { ...studyState, allowance } }));
  };
}
