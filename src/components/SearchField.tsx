// A search input with a clear button.
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { useMessages } from '../i18n/useMessages';
import { usePalette } from '../theme/usePalette';
import { IconButton } from './IconButton';
import { LineIcon } from './LineIcon';
import { INPUT_TEXT_STYLE } from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange(query: string): void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
  const palette = usePalette();
  const { common } = useMessages();
  return (
    <View className="mx-4 mt-3 flex-row items-center gap-2 rounded-lg bg-sunken pl-3">
      <LineIcon name="search" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.inkFaint}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 py-0 text-ink"
        style={INPUT_TEXT_STYLE}
      />
      {query !== '' && (
        <IconButton icon="close" label={common.clearSearch} onPress={() => onChange('')} />
      )}
    </View>
  );
}
