// A look-alike question: the blanked word with its pinyin and glosses, over the options.
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { Hanzi } from '../../../components/Hanzi';
import { Pinyin } from '../../../components/Pinyin';
import { useMessages } from '../../../i18n/useMessages';
import type { LookAlikeQuestion } from '../../../lib/practice/lookAlike';
import type { TileState } from '../../../lib/practice/round';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/typography';
import { Glosses } from '../../shared/components/Glosses';
import { BlankedWord } from './BlankedWord';
import { ExerciseLayout } from './ExerciseLayout';
import type { ExerciseProps } from './QuestionSequence';
import { Tile } from './Tile';

export function LookAlikeExercise({
  question,
  progress,
  onContinue,
}: ExerciseProps<LookAlikeQuestion>): ReactElement {
  const { practice } = useMessages();
  const [chosenOption, setChosenOption] = useState<string>();
  const { word, answer, options } = question;
  const isAnswered = chosenOption !== undefined;
  // Three options share one row. Two or four make rows of two.
  const tileWidth = options.length === 3 ? 'basis-1/4' : 'basis-2/5';

  function chooseOption(option: string): void {
    setChosenOption(option);
    AccessibilityInfo.announceForAccessibility(
      option === answer ? practice.outcomes.correct : practice.correctAnswer(answer),
    );
  }

  function getOptionState(option: string): TileState {
    if (isAnswered && option === answer) return 'correct';
    return option === chosenOption ? 'incorrect' : 'idle';
  }

  const footer = (
    <ActionButton
      label={practice.continue}
      isDisabled={!isAnswered}
      onPress={() => onContinue(chosenOption === answer ? 'correct' : 'incorrect')}
    />
  );
  return (
    <ExerciseLayout
      progress={progress}
      instruction={practice.modes.lookAlike.instruction}
      footer={footer}
    >
      <View className="grow justify-center gap-1">
        <BlankedWord question={question} isRevealed={isAnswered} />
        <Pinyin pinyin={word.pinyin} size={24} className="text-center" />
        <Glosses word={word} isCentered />
      </View>
      <View role="group" aria-label={practice.options} className="flex-row flex-wrap gap-2">
        {options.map(option => (
          <Tile
            key={option}
            label={option}
            labelLanguage="zh-CN"
            state={getOptionState(option)}
            isDisabled={isAnswered}
            onPress={() => chooseOption(option)}
            className={`grow ${tileWidth}`}
          >
            <Hanzi size={44} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {option}
            </Hanzi>
          </Tile>
        ))}
      </View>
    </ExerciseLayout>
  );
}
