// A labelled text input with its error under it.
import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FONTS } from '../theme/typography';
import { usePalette } from '../theme/usePalette';
import { AnnouncedText } from './AnnouncedText';
import { StyledText } from './StyledText';

/** An input cannot mix fonts, and the Chinese font also has Latin letters. */
export const INPUT_TEXT_STYLE = {
  fontFamily: FONTS.chinese,
  fontSize: 16,
  includeFontPadding: false,
};

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown at the right of the label. */
  hint?: string;
  error?: string;
}

/** A multiline field fills the free height of its parent and scrolls inside. */
export function TextField({
  label,
  hint,
  error,
  multiline,
  ...props
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const border = error ? 'border-alert' : 'border-outline focus:border-action';
  return (
    <View className={`gap-1 ${multiline ? 'grow' : ''}`}>
      <View className="flex-row justify-between gap-3">
        <StyledText variant="label" color="inkSoft" className="shrink">
          {label}
        </StyledText>
        {hint !== undefined && (
          <StyledText variant="footnote" color="inkFaint">
            {hint}
          </StyledText>
        )}
      </View>
      <TextInput
        aria-label={label}
        multiline={multiline}
        placeholderTextColor={palette.inkFaint}
        textAlignVertical={multiline ? 'top' : 'center'}
        {...props}
        className={`rounded-lg border px-3 py-2 text-ink ${border} ${multiline ? 'h-24 grow' : 'min-h-12'}`}
        style={INPUT_TEXT_STYLE}
      />
      {error !== undefined && <AnnouncedText color="alert">{error}</AnnouncedText>}
    </View>
  );
}
