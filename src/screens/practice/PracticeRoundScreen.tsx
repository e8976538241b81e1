// A practice round: its questions, then its score. It writes nothing to the store.
import { useState, type ReactElement } from 'react';

import type { WordResult } from '../../lib/practice/round';
import type { ScreenProps } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';
import { buildRound, type RoundOptions } from './buildRound';
import { LookAlikeExercise } from './components/LookAlikeExercise';
import { PairsExercise } from './components/PairsExercise';
import { PracticeSummary } from './components/PracticeSummary';
import { QuestionSequence } from './components/QuestionSequence';
import { SentenceExercise } from './components/SentenceExercise';
import { TooFewWords } from './components/TooFewWords';

function PracticeRound({
  options,
  onPlayAgain,
}: {
  options: RoundOptions;
  onPlayAgain(): void;
}): ReactElement {
  const store = useAppStore();
  const [round] = useState(() => buildRound(store.getState(), options, Math.random));
  const [results, setResults] = useState<WordResult[]>();

  if (!round) return <TooFewWords options={options} />;
  if (results) return <PracticeSummary results={results} onPlayAgain={onPlayAgain} />;
  switch (round.mode) {
    case 'lookAlike':
      return (
        <QuestionSequence
          questions={round.questions}
          Exercise={LookAlikeExercise}
          onFinish={setResults}
        />
      );
    case 'buildSentence':
      return (
        <QuestionSequence
          questions={round.questions}
          Exercise={SentenceExercise}
          onFinish={setResults}
        />
      );
    case 'matchingPairs':
      return <PairsExercise columns={round.columns} onFinish={setResults} />;
  }
}

export function PracticeRoundScreen({ route }: ScreenProps<'PracticeRound'>): ReactElement {
  const [roundIndex, setRoundIndex] = useState(0);
  // A new key builds a new round.
  return (
    <PracticeRound
      key={`${route.params.deckId}:${roundIndex}`}
      options={route.params}
      onPlayAgain={() => setRoundIndex(roundIndex + 1)}
    />
  );
}
