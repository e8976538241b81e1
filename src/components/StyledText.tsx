// Interface text. Chinese runs inside it get the Chinese font.
import { Children, type ReactElement, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { HAN_PATTERN } from '../lib/text';
import type { ColorRole } from '../theme/palette';
import { FONTS, getMaxFontScale, TEXT_STYLES, type TextVariant } from '../theme/typography';
import { usePalette } from '../theme/usePalette';

const CHINESE_RUN = new RegExp(`((?:${HAN_PATTERN}|[\\u3001-\\u303f\\uff01-\\uff5e])+)`);
const CHINESE_STYLE = { fontFamily: FONTS.chinese };

interface StyledTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

/** The system's fallback font could draw hanzi in their Japanese forms. */
function applyChineseFont(child: ReactNode): ReactNode {
  if (typeof child !== 'string' || !CHINESE_RUN.test(child)) return child;
  // split() puts the captured runs at the odd indexes.
  return child.split(CHINESE_RUN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text key={index} style={CHINESE_STYLE}>
        {run}
      </Text>
    ),
  );
}

export function StyledText({
  variant = 'body',
  color = 'ink',
  style,
  children,
  ...props
}: StyledTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(TEXT_STYLES[variant].fontSize)}
      {...props}
      style={[TEXT_STYLES[variant], { color: palette[color] }, style]}
    >
      {Children.map(children, applyChineseFont)}
    </Text>
  );
}
