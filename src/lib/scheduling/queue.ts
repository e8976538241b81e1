// Decides which cards to study. Today's counts, the review and the reminders all come from here.
import { isOnStep, isUnstudied } from '../cards';
import type { Allowance, CardState } from '../records';
import { countUsedAllowance } from './allowance';
import { getRetrievability } from './grading';
import { getStudyDay, getStudyDayStart } from './studyDay';

const FORECAST_DAYS = 7;

export interface CardCollection {
  get(wordId: string): CardState | undefined;
  values(): Iterable<CardState>;
}

export interface QueueInput {
  cards: CardCollection;
  /** The word ids of each deck that supplies new cards, in priority order. */
  newCardDecks: readonly (readonly string[])[];
  /** False for a word that no longer exists or is outside the deck being studied. */
  isEligible(wordId: string): boolean;
  dailyNew: number;
  allowance: Allowance | undefined;
  now: number;
}

export interface StudyQueue {
  dueStepIds: string[];
  /** Least likely to be remembered first. */
  dueReviewIds: string[];
  newIds: string[];
  /** Cards on a step that is not due yet, soonest first. */
  waitingStepIds: string[];
  /** When the first card that is not due yet falls due. */
  nextDueTime: number | undefined;
  /** The number of cards due on each of FORECAST_DAYS study days. Today includes overdue cards. */
  forecast: number[];
}

function getDueDay(card: CardState): number {
  return getStudyDay(Date.parse(card.due), card.dueUtcOffset);
}

/** A step falls due at its exact minute, a review at the start of its study day. */
export function getDueTime(card: CardState): number {
  return isOnStep(card) ? Date.parse(card.due) : getStudyDayStart(getDueDay(card));
}

export function sortWordIds(cards: CardState[], getKey: (card: CardState) => number): string[] {
  return cards
    .map(card => ({ wordId: card.wordId, key: getKey(card) }))
    .sort((first, second) => first.key - second.key)
    .map(({ wordId }) => wordId);
}

function selectNewIds(input: QueueInput): string[] {
  const today = getStudyDay(input.now);
  const usedCount = countUsedAllowance(input.allowance, input.cards.values(), today);
  const remainingCount = input.dailyNew - usedCount;
  const newIds = new Set<string>();
  for (const deckWordIds of input.newCardDecks) {
    for (const wordId of deckWordIds) {
      if (newIds.size >= remainingCount) return [...newIds];
      if (isUnstudied(input.cards.get(wordId)) && input.isEligible(wordId)) newIds.add(wordId);
    }
  }
  return [...newIds];
}

export function buildQueue(input: QueueInput): StudyQueue {
  const { now } = input;
  const today = getStudyDay(now);
  const dueSteps: CardState[] = [];
  const waitingSteps: CardState[] = [];
  const dueReviews: CardState[] = [];
  const forecast = new Array<number>(FORECAST_DAYS).fill(0);
  let nextReviewDay = Infinity;

  for (const card of input.cards.values()) {
    if (card.state === 'new' || card.known) continue;
    const dueDay = getDueDay(card);
    const daysAhead = Math.max(0, dueDay - today);
    const affectsResult = isOnStep(card) || daysAhead < FORECAST_DAYS || dueDay < nextReviewDay;
    // isEligible costs a dictionary look-up, so it is called last.
    if (!affectsResult || !input.isEligible(card.wordId)) continue;
    if (daysAhead < FORECAST_DAYS) forecast[daysAhead]++;
    if (isOnStep(card)) (getDueTime(card) <= now ? dueSteps : waitingSteps).push(card);
    else if (daysAhead === 0) dueReviews.push(card);
    else nextReviewDay = Math.min(nextReviewDay, dueDay);
  }

  const nextDueTime = waitingSteps.reduce(
    (earliest, card) => Math.min(earliest, getDueTime(card)),
    nextReviewDay === Infinity ? Infinity : getStudyDayStart(nextReviewDay),
  );
  return {
    dueStepIds: sortWordIds(dueSteps, getDueTime),
    dueReviewIds: sortWordIds(dueReviews, card => getRetrievability(card, now)),
    newIds: selectNewIds(input),
    waitingStepIds: sortWordIds(waitingSteps, getDueTime),
    nextDueTime: nextDueTime === Infinity ? undefined : nextDueTime,
    forecast,
  };
}

export function countDueCards(queue: StudyQueue): number {
  return queue.dueStepIds.length + queue.dueReviewIds.length;
}

/** Returns `now` if a card is already due, and undefined if none is scheduled. */
export function getFirstDueTime(queue: StudyQueue, now: number): number | undefined {
  return countDueCards(queue) > 0 ? now : queue.nextDueTime;
}
