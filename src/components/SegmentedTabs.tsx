// Text segments with an underline below the selected one.
import type { ReactElement } from 'react';
import { Platform, Pressable, ScrollView, View } from 'react-native';

import { StyledText } from './StyledText';

/** iOS has no trait for the tab role, so VoiceOver would not call it actionable. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface SegmentedTabsProps<Key extends string> {
  labels: Record<Key, string>;
  selectedKey: Key;
  onSelect(key: Key): void;
}

export function SegmentedTabs<Key extends string>({
  labels,
  selectedKey,
  onSelect,
}: SegmentedTabsProps<Key>): ReactElement {
  return (
    <View className="border-b border-rule">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <View role="tablist" className="grow flex-row px-2">
          {(Object.keys(labels) as Key[]).map(key => (
            <Pressable
              key={key}
              role={TAB_ROLE}
              aria-selected={key === selectedKey}
              onPress={() => onSelect(key)}
              className={`min-h-11 grow items-center justify-center border-b-2 px-1 active:bg-sunken ${key === selectedKey ? 'border-ink' : 'border-page'}`}
            >
              <StyledText variant="strong" color={key === selectedKey ? 'ink' : 'inkFaint'}>
                {labels[key]}
              </StyledText>
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
