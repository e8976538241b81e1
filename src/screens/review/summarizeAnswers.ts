// The figures of a review's summary.
import { AGAIN } from '../../lib/scheduling/grading';
import type { ReviewAnswer } from '../../store/slices';

export interface AnswerSummary {
  /** Distinct graded words. */
  reviewedCount: number;
  knownCount: number;
  /** The share of the reviewed words that were never graded Again. */
  correctFraction: number;
  missedWordIds: string[];
}

export function summarizeAnswers(answers: readonly Pick<ReviewAnswer, 'log'>[]): AnswerSummary {
  const logs = answers.flatMap(answer => answer.log ?? []);
  const reviewedCount = new Set(logs.map(log => log.wordId)).size;
  const missedWordIds = [
    ...new Set(logs.filter(log => log.rating === AGAIN).map(log => log.wordId)),
  ];
  return {
    reviewedCount,
    knownCount: answers.length - logs.length,
    correctFraction: reviewedCount === 0 ? 0 : 1 - missedWordIds.length / reviewedCount,
    missedWordIds,
  };
}
