// Text segments with an underline below the selected one.
import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { StyledText } from './StyledText';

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
        contentContainerClassName="grow"
      >
        <View role="tablist" className="grow flex-row px-2">
          {(Object.keys(labels) as Key[]).map(key => (
            <Pressable
              key={key}
              role="tab"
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
