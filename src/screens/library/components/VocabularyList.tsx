// The vocabulary, with search and filters.
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FilterChip } from '../../../components/Chip';
import { SearchField } from '../../../components/SearchField';
import { useMessages } from '../../../i18n/useMessages';
import { HSK_LEVELS } from '../../../lib/content';
import {
  SEARCH_PAGE_SIZE,
  selectVocabulary,
  type VocabularyFilter,
} from '../../../store/selectors/vocabulary';
import { LinkedWordRow } from '../../shared/components/LinkedWordRow';
import { useFocusedState } from '../../shared/hooks/useFocusedState';
import { LevelFilter, OptionFilter } from './OptionFilter';
import { ResultList } from './ResultList';

export function VocabularyList(): ReactElement {
  const { library, localize } = useMessages();
  const state = useFocusedState();
  const [filter, setFilter] = useState<VocabularyFilter>({ query: '', limit: SEARCH_PAGE_SIZE });
  const appliedFilter = useDeferredValue(filter);
  const wordIds = useMemo(() => selectVocabulary(state, appliedFilter), [state, appliedFilter]);
  const categories = state.content.catalog
    .getCategories()
    .map(category => ({ value: category.id, title: localize(category.nameEn, category.nameEs) }));

  function changeFilter(fields: Partial<VocabularyFilter>): void {
    setFilter({ ...filter, ...fields, limit: SEARCH_PAGE_SIZE });
  }

  function loadMoreResults(): void {
    if (wordIds.length === filter.limit) setFilter({ ...filter, limit: filter.limit * 2 });
  }

  return (
    <>
      <SearchField
        label={library.searchWords}
        query={filter.query}
        onChange={query => changeFilter({ query })}
      />
      <View className="flex-row flex-wrap gap-x-2 px-4 pt-1">
        <LevelFilter
          levels={HSK_LEVELS}
          value={filter.level}
          onChange={level => changeFilter({ level })}
        />
        <OptionFilter
          title={library.category}
          allTitle={library.allCategories}
          options={categories}
          value={filter.categoryId}
          onChange={categoryId => changeFilter({ categoryId })}
        />
        <FilterChip
          role="checkbox"
          label={library.starred}
          isSelected={filter.isStarred ?? false}
          onPress={() => changeFilter({ isStarred: !filter.isStarred })}
        />
      </View>
      {/* The key scrolls back to the top on a new search or filter. */}
      <ResultList
        key={JSON.stringify({ ...appliedFilter, limit: undefined })}
        data={wordIds}
        keyExtractor={wordId => wordId}
        renderItem={({ item }) => <LinkedWordRow wordId={item} />}
        onEndReached={loadMoreResults}
        emptyMessage={
          filter.isStarred && filter.query === '' ? library.noStarredMessage : undefined
        }
      />
    </>
  );
}
