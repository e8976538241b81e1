// The virtual list under a search field.
import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { useMessages } from '../../../i18n/useMessages';

export function ResultList<Item>({
  emptyMessage,
  ...props
}: FlatListProps<Item> & { emptyMessage?: string }): ReactElement {
  const { library } = useMessages();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={library.noResultsTitle}
          message={emptyMessage ?? library.noResultsMessage}
        />
      }
      {...props}
    />
  );
}
