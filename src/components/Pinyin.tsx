// Pinyin with tone marks and tone colours. No other component uses those colours.
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ExampleToken } from '../lib/content';
import { getPinyinSpans, getSentenceSpans, type Tone } from '../lib/pinyin/display';
import type { ColorRole } from '../theme/palette';
import { FONTS } from '../theme/typography';
import { usePalette } from '../theme/usePalette';

const TONE_ROLES: Record<Tone, ColorRole> = {
  1: 'tone1',
  2: 'tone2',
  3: 'tone3',
  4: 'tone4',
  5: 'toneNeutral',
};

interface PinyinProps extends TextProps {
  /** A word's numbered pinyin, or the tokens of a sentence. */
  pinyin: string | readonly ExampleToken[];
  size?: number;
}

export function Pinyin({ pinyin, size = 15, style, ...props }: PinyinProps): ReactElement | null {
  const palette = usePalette();
  const spans = typeof pinyin === 'string' ? getPinyinSpans(pinyin) : getSentenceSpans(pinyin);
  if (spans.length === 0) return null;
  const textStyle = {
    fontFamily: FONTS.regular,
    fontSize: size,
    lineHeight: Math.round(size * 1.4),
    color: palette.inkFaint,
  };
  return (
    <Text {...props} style={[textStyle, style]}>
      {spans.map(({ text, tone }, index) =>
        tone === null ? (
          text
        ) : (
          <Text key={index} style={{ color: palette[TONE_ROLES[tone]] }}>
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}
