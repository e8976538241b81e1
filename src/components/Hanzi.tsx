// Chinese text as content.
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '../theme/palette';
import { FONTS, getMaxFontScale } from '../theme/typography';
import { usePalette } from '../theme/usePalette';

/** Noto Sans SC's ascent plus descent. Android clips the glyphs at a smaller line height. */
export const HANZI_LINE_HEIGHT = 1.45;

interface HanziProps extends TextProps {
  size?: number;
  color?: ColorRole;
}

export function Hanzi({ size = 22, color = 'ink', style, ...props }: HanziProps): ReactElement {
  const palette = usePalette();
  const textStyle = {
    fontFamily: FONTS.chinese,
    fontSize: size,
    lineHeight: Math.round(size * HANZI_LINE_HEIGHT),
    color: palette[color],
    includeFontPadding: false,
  };
  return (
    <Text
      accessibilityLanguage="zh-CN"
      maxFontSizeMultiplier={getMaxFontScale(size)}
      {...props}
      style={[textStyle, style]}
    />
  );
}
