// One line of the reading view. Each word subscribes to its own card, so a mark redraws only that word.
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View, type TextStyle } from 'react-native';

import { Pinyin } from '../../../components/Pinyin';
import { isUnderstood } from '../../../lib/cards';
import type { Line } from '../../../lib/reading/lines';
import type { Token } from '../../../lib/reading/segment';
import type { ReaderPinyinMode } from '../../../lib/records';
import { useAppSelector } from '../../../store/hooks';
import { selectCard, selectWord } from '../../../store/selectors/words';
import type { Palette } from '../../../theme/palette';
import { TEXT_GUTTER, WORD_PADDING, type TextMetrics } from '../textMetrics';

const UNDERLINE_WIDTH = 1.5;
/** A longer Latin token can be wider than the line at a large text size. */
const MAX_UNSCALED_LENGTH = 8;
const SHRINK_TO_FIT = { numberOfLines: 1, adjustsFontSizeToFit: true };

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', paddingLeft: TEXT_GUTTER - WORD_PADDING },
  word: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: WORD_PADDING,
    borderRadius: 6,
  },
  // Nearer to its own word than to the line above.
  pinyin: { marginBottom: -4 },
  underline: { borderBottomWidth: UNDERLINE_WIDTH },
  plain: { marginBottom: UNDERLINE_WIDTH },
});

/** What all lines share. It is one object so that a line re-renders only when one of these changes. */
export interface LineContext {
  tokens: readonly Token[];
  metrics: TextMetrics;
  pinyinMode: ReaderPinyinMode;
  palette: Palette;
  textStyle: TextStyle;
  onSelect(textOffset: number): void;
}

interface WordTokenProps {
  text: string;
  cardId: string;
  textOffset: number;
  isSelected: boolean;
  context: LineContext;
}

const WordToken = memo(function WordToken({
  text,
  cardId,
  textOffset,
  isSelected,
  context,
}: WordTokenProps): ReactElement {
  const { palette, pinyinMode, metrics } = context;
  const isUnknown = useAppSelector(state => !isUnderstood(selectCard(state, cardId)));
  const showsPinyin = pinyinMode === 'all' || (pinyinMode === 'unknown' && isUnknown);
  const pinyin = useAppSelector(state =>
    showsPinyin ? selectWord(state, cardId)?.pinyin : undefined,
  );
  return (
    <Pressable
      role="button"
      aria-label={text}
      aria-expanded={isSelected}
      accessibilityLanguage="zh-CN"
      onPress={() => context.onSelect(textOffset)}
      style={[styles.word, isSelected && { backgroundColor: palette.actionWash }]}
    >
      {pinyin !== undefined && (
        <Pinyin
          pinyin={pinyin}
          size={metrics.pinyinSize}
          style={styles.pinyin}
          allowFontScaling={false}
        />
      )}
      <View
        style={[styles.underline, { borderColor: isUnknown ? palette.outline : 'transparent' }]}
      >
        <Text
          allowFontScaling={false}
          style={[context.textStyle, isSelected && { color: palette.action }]}
        >
          {text}
        </Text>
      </View>
    </Pressable>
  );
});

interface TextLineProps {
  line: Line;
  /** Includes the gap after a paragraph's last line. */
  height: number;
  /** Undefined unless the selected word is on this line. */
  selectedOffset: number | undefined;
  context: LineContext;
}

export const TextLine = memo(function TextLine({
  line,
  height,
  selectedOffset,
  context,
}: TextLineProps): ReactElement {
  const elements: ReactElement[] = [];
  let textOffset = line.textOffset;
  for (const { text, cardId } of context.tokens.slice(line.startIndex, line.endIndex)) {
    elements.push(
      cardId === undefined ? (
        <Text
          key={textOffset}
          allowFontScaling={false}
          {...(text.length > MAX_UNSCALED_LENGTH && SHRINK_TO_FIT)}
          style={[context.textStyle, styles.plain]}
        >
          {text}
        </Text>
      ) : (
        <WordToken
          key={textOffset}
          text={text}
          cardId={cardId}
          textOffset={textOffset}
          isSelected={textOffset === selectedOffset}
          context={context}
        />
      ),
    );
    textOffset += text.length;
  }
  return (
    <View style={[styles.line, { height, paddingBottom: height - context.metrics.lineHeight }]}>
      {elements}
    </View>
  );
});
