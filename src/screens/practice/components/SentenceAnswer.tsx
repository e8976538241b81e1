// The tiles that the learner has placed, and after checking, whether their order is correct.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Hanzi } from '../../../components/Hanzi';
import { LineIcon } from '../../../components/LineIcon';
import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';
import type { Outcome } from '../../../lib/practice/round';
import { OUTCOME_STYLES } from '../outcomeStyles';
import { Tile } from './Tile';

interface PlacedTilesProps {
  tiles: readonly string[];
  onRemove(index: number): void;
}

export function PlacedTiles({ tiles, onRemove }: PlacedTilesProps): ReactElement {
  const { practice } = useMessages();
  return (
    <View
      role="group"
      aria-label={practice.yourSentence}
      className="min-h-[112px] flex-row flex-wrap content-start gap-2 rounded-2xl bg-sunken p-2"
    >
      {tiles.length === 0 && (
        <StyledText color="inkFaint" className="flex-1 p-2">
          {practice.sentenceHint}
        </StyledText>
      )}
      {tiles.map((text, index) => (
        // Without the wrapper, Yoga stretches a tile to the box's minimum height.
        <View key={index}>
          <Tile label={practice.takeBack(text)} onPress={() => onRemove(index)}>
            <Hanzi>{text}</Hanzi>
          </Tile>
        </View>
      ))}
    </View>
  );
}

export function CheckedSentence({
  text,
  outcome,
}: {
  text: string;
  outcome: Outcome;
}): ReactElement {
  const { practice } = useMessages();
  const { surface, icon, color } = OUTCOME_STYLES[outcome];
  return (
    <View className={`gap-1 rounded-2xl border-2 px-4 py-3 ${surface}`}>
      <View className="flex-row items-center gap-2">
        <LineIcon name={icon} color={color} size={20} />
        <StyledText variant="strong" color={color} className="flex-1">
          {practice.sentenceOutcomes[outcome]}
        </StyledText>
      </View>
      <Hanzi size={20}>{text}</Hanzi>
    </View>
  );
}
