// The end of a practice round: the score and a row for each word.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { LineIcon } from '../../../components/LineIcon';
import { ScoreCard } from '../../../components/ScoreCard';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { useMessages } from '../../../i18n/useMessages';
import type { WordResult } from '../../../lib/practice/round';
import { LinkedWordRow } from '../../shared/components/LinkedWordRow';
import { OUTCOME_STYLES } from '../outcomeStyles';

interface PracticeSummaryProps {
  results: readonly WordResult[];
  onPlayAgain(): void;
}

function ResultRow({ wordId, outcome }: WordResult): ReactElement {
  const { practice } = useMessages();
  const { icon, color } = OUTCOME_STYLES[outcome];
  const outcomeIcon = (
    <View accessible role="img" aria-label={practice.outcomes[outcome]} className="p-2.5">
      <LineIcon name={icon} color={color} />
    </View>
  );
  return <LinkedWordRow wordId={wordId} renderAccessory={() => outcomeIcon} />;
}

export function PracticeSummary({ results, onPlayAgain }: PracticeSummaryProps): ReactElement {
  const { practice } = useMessages();
  const navigation = useNavigation();
  const correctCount = results.filter(result => result.outcome === 'correct').length;
  const footer = (
    <DoubleTapGuard className="flex-row flex-wrap gap-2">
      <ActionButton
        label={practice.playAgain}
        appearance="neutral"
        onPress={onPlayAgain}
        className="min-w-[45%] grow"
      />
      <ActionButton
        label={practice.finish}
        onPress={navigation.goBack}
        className="min-w-[45%] grow"
      />
    </DoubleTapGuard>
  );
  return (
    <ScreenLayout
      title={practice.score}
      backIcon="close"
      onBack={navigation.goBack}
      footer={footer}
    >
      <ScoreCard
        score={`${correctCount} / ${results.length}`}
        caption={practice.scoreCaption}
        fraction={correctCount / results.length}
      />
      {results.map(result => (
        <ResultRow key={result.wordId} {...result} />
      ))}
    </ScreenLayout>
  );
}
