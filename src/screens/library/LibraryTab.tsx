// The Library's four segments.
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';

import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useMessages } from '../../i18n/useMessages';
import type { LibrarySegment, TabRoutes } from '../../navigation/routes';
import { ChengyuList } from './components/ChengyuList';
import { DeckList } from './components/DeckList';
import { GrammarList } from './components/GrammarList';
import { VocabularyList } from './components/VocabularyList';

const SEGMENT_LISTS: Record<LibrarySegment, ComponentType> = {
  vocabulary: VocabularyList,
  decks: DeckList,
  grammar: GrammarList,
  chengyu: ChengyuList,
};

export function LibraryTab({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Library'>): ReactElement {
  const { library, common } = useMessages();
  const segment = route.params?.segment ?? 'vocabulary';
  const SegmentList = SEGMENT_LISTS[segment];
  return (
    <ScreenLayout isTab title={common.tabs.library} isScrollable={false}>
      <SegmentedTabs
        labels={library.segments}
        selectedKey={segment}
        onSelect={key => navigation.setParams({ segment: key })}
      />
      <SegmentList />
    </ScreenLayout>
  );
}
