// Shows the questions of a round one at a time and collects their results.
import { useState, type ComponentType, type ReactElement } from 'react';

import type { Word } from '../../../lib/content';
import type { Outcome, WordResult } from '../../../lib/practice/round';
import type { Progress } from './ExerciseLayout';

export interface ExerciseProps<Question> {
  question: Question;
  progress: Progress;
  onContinue(outcome: Outcome): void;
}

interface QuestionSequenceProps<Question> {
  questions: readonly Question[];
  Exercise: ComponentType<ExerciseProps<Question>>;
  onFinish(results: WordResult[]): void;
}

export function QuestionSequence<Question extends { word: Word }>({
  questions,
  Exercise,
  onFinish,
}: QuestionSequenceProps<Question>): ReactElement {
  const [results, setResults] = useState<WordResult[]>([]);
  const question = questions[results.length];

  function recordOutcome(outcome: Outcome): void {
    const nextResults = [...results, { wordId: question.word.id, outcome }];
    if (nextResults.length === questions.length) onFinish(nextResults);
    else setResults(nextResults);
  }

  return (
    <Exercise
      key={results.length}
      question={question}
      progress={{ completedCount: results.length, totalCount: questions.length }}
      onContinue={recordOutcome}
    />
  );
}
