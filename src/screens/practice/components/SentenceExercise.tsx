// A build-the-sentence question: the translation and the tiles, then the example itself.
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Hanzi } from '../../../components/Hanzi';
import { Reveal } from '../../../components/Reveal';
import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';
import { getGlossLanguages } from '../../../lib/glosses';
import type { Outcome } from '../../../lib/practice/round';
import { isCorrectOrder, type SentenceQuestion } from '../../../lib/practice/sentence';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/selectors/words';
import { ExampleBlock } from '../../shared/components/ExampleBlock';
import { ExerciseLayout } from './ExerciseLayout';
import type { ExerciseProps } from './QuestionSequence';
import { CheckedSentence, PlacedTiles } from './SentenceAnswer';
import { Tile } from './Tile';

export function SentenceExercise({
  question: { example, tiles },
  progress,
  onContinue,
}: ExerciseProps<SentenceQuestion>): ReactElement {
  const { practice } = useMessages();
  const [language] = getGlossLanguages(useAppSelector(selectSettings));
  const [placedIndexes, setPlacedIndexes] = useState<number[]>([]);
  const [isChecked, setIsChecked] = useState(false);
  const placedTiles = placedIndexes.map(index => tiles[index]);
  const outcome: Outcome = isCorrectOrder(example, placedTiles) ? 'correct' : 'incorrect';

  function toggleTile(tileIndex: number): void {
    setPlacedIndexes(indexes =>
      indexes.includes(tileIndex)
        ? indexes.filter(index => index !== tileIndex)
        : [...indexes, tileIndex],
    );
  }

  function checkAnswer(): void {
    setIsChecked(true);
    AccessibilityInfo.announceForAccessibility(practice.sentenceOutcomes[outcome]);
  }

  const footer = isChecked ? (
    <DoubleTapGuard>
      <ActionButton label={practice.continue} onPress={() => onContinue(outcome)} />
    </DoubleTapGuard>
  ) : (
    <ActionButton
      label={practice.check}
      isDisabled={placedTiles.length < tiles.length}
      onPress={checkAnswer}
    />
  );
  return (
    <ExerciseLayout
      progress={progress}
      instruction={practice.modes.buildSentence.instruction}
      footer={footer}
    >
      {isChecked ? (
        <View className="grow justify-center gap-3">
          <CheckedSentence text={placedTiles.join('')} outcome={outcome} />
          <Reveal>
            <ExampleBlock example={example} />
          </Reveal>
        </View>
      ) : (
        <>
          <View className="grow justify-center">
            <StyledText
              testID="translation"
              accessibilityLanguage={language}
              variant="title"
              className="text-center"
            >
              {example[language]}
            </StyledText>
          </View>
          <PlacedTiles tiles={placedTiles} onRemove={index => toggleTile(placedIndexes[index])} />
          <View
            role="group"
            aria-label={practice.availableWords}
            className="flex-row flex-wrap justify-center gap-2"
          >
            {tiles.map((text, index) => (
              <Tile
                key={index}
                label={text}
                labelLanguage="zh-CN"
                state={placedIndexes.includes(index) ? 'hidden' : 'idle'}
                onPress={() => toggleTile(index)}
              >
                <Hanzi>{text}</Hanzi>
              </Tile>
            ))}
          </View>
        </>
      )}
    </ExerciseLayout>
  );
}
