// The position of a review within its queue. A cursor is immutable, so undo restores an old one.
import { BACKLOG_BATCH_SIZE } from '../limits';
import { getDueTime, sortWordIds, type CardCollection, type StudyQueue } from './queue';

export interface Cursor {
  /** The study day for which the queue was built. */
  studyDay: number;
  /** Undefined when nothing is due. */
  currentId: string | undefined;
  queuedIds: readonly string[];
  nextIndex: number;
  /** Cards on a step. Each interrupts `queuedIds` when it falls due. */
  stepIds: readonly string[];
}

/** Returns the cards that a review started now would show. A batch has only the most urgent. */
export function listQueuedIds(queue: StudyQueue, isBatch: boolean): string[] {
  const dueIds = queue.dueStepIds.concat(queue.dueReviewIds);
  return isBatch ? dueIds.slice(0, BACKLOG_BATCH_SIZE) : dueIds.concat(queue.newIds);
}

/** Returns a cursor before the first card. */
export function createCursor(queue: StudyQueue, studyDay: number, isBatch: boolean): Cursor {
  return {
    studyDay,
    currentId: undefined,
    queuedIds: listQueuedIds(queue, isBatch),
    nextIndex: 0,
    stepIds: isBatch ? [] : queue.waitingStepIds,
  };
}

function findDueStepIds(cursor: Cursor, cards: CardCollection, now: number): string[] {
  const stepCards = cursor.stepIds.flatMap(wordId => cards.get(wordId) ?? []);
  const dueCards = stepCards.filter(card => !card.known && getDueTime(card) <= now);
  return sortWordIds(dueCards, getDueTime);
}

/** Skips the words that were marked known after the cursor was created. */
export function advanceCursor(cursor: Cursor, cards: CardCollection, now: number): Cursor {
  const [dueStepId] = findDueStepIds(cursor, cards, now);
  if (dueStepId !== undefined) {
    const stepIds = cursor.stepIds.filter(wordId => wordId !== dueStepId);
    return { ...cursor, currentId: dueStepId, stepIds };
  }
  const { queuedIds } = cursor;
  let index = cursor.nextIndex;
  while (index < queuedIds.length && cards.get(queuedIds[index])?.known) index++;
  if (index === queuedIds.length) return { ...cursor, currentId: undefined, nextIndex: index };
  return { ...cursor, currentId: queuedIds[index], nextIndex: index + 1 };
}

/** Queues each waiting step once, ahead of its due time. */
export function queueWaitingSteps(cursor: Cursor, queue: StudyQueue): Cursor {
  return { ...cursor, queuedIds: queue.waitingStepIds, nextIndex: 0, stepIds: [] };
}

/** Counts the current card and those that would follow it at `now`. */
export function countRemainingCards(cursor: Cursor, cards: CardCollection, now: number): number {
  const queuedCount = cursor.queuedIds.length - cursor.nextIndex;
  const currentCount = cursor.currentId === undefined ? 0 : 1;
  return currentCount + queuedCount + findDueStepIds(cursor, cards, now).length;
}
