// Lays a text out for the available width and the learner's display settings.
import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { breakLines } from '../../../lib/reading/lines';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/selectors/words';
import { FONTS } from '../../../theme/typography';
import { usePalette } from '../../../theme/usePalette';
import { createTextMetrics, createTokenMeasurer, TEXT_GUTTER } from '../textMetrics';
import { LineList, type LineListProps } from './LineList';
import type { LineContext } from './TextLine';

/** The longest word and the punctuation after it must fit one line. */
const MIN_CHARACTERS_PER_LINE = 8.5;

type TextViewProps = Pick<LineContext, 'tokens' | 'onSelect'> &
  Omit<LineListProps, 'lines' | 'context' | 'viewportHeight'>;

export function TextView({ tokens, onSelect, ...listProps }: TextViewProps): ReactElement {
  const palette = usePalette();
  const frame = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const { readerPinyin, readerFontSize } = useAppSelector(selectSettings);
  const userWords = useAppSelector(state => state.userData.userWords);
  const [viewportHeight, setViewportHeight] = useState(frame.height);
  const textWidth = frame.width - 2 * TEXT_GUTTER;
  const fontSize = Math.round(
    Math.min(readerFontSize * fontScale, textWidth / MIN_CHARACTERS_PER_LINE),
  );

  const metrics = useMemo(
    () => createTextMetrics(fontSize, readerPinyin !== 'off'),
    [fontSize, readerPinyin],
  );
  const lines = useMemo(() => {
    // A dictionary word's id ends in its pinyin, so no record has to be parsed to measure it.
    const measureToken = createTokenMeasurer(
      metrics,
      wordId => userWords.get(wordId)?.pinyin ?? wordId,
    );
    return breakLines(tokens, textWidth, measureToken);
  }, [tokens, textWidth, metrics, userWords]);
  const context = useMemo((): LineContext => {
    const textStyle = {
      fontFamily: FONTS.chinese,
      fontSize: metrics.fontSize,
      lineHeight: metrics.hanziHeight,
      color: palette.ink,
      includeFontPadding: false,
      flexShrink: 0,
    };
    return { tokens, metrics, pinyinMode: readerPinyin, palette, textStyle, onSelect };
  }, [tokens, metrics, readerPinyin, palette, onSelect]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setViewportHeight(layout.height);
  }

  return (
    <View className="flex-1" onLayout={handleLayout}>
      {/* New sizes move every line, so the key remounts the list at the saved text offset. */}
      <LineList
        key={`${textWidth}/${metrics.lineHeight}`}
        {...listProps}
        lines={lines}
        context={context}
        viewportHeight={viewportHeight}
      />
    </View>
  );
}
