// The chengyu, with search.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { SearchField } from '../../../components/SearchField';
import { useMessages } from '../../../i18n/useMessages';
import type { StackNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { WordRow } from '../../shared/components/WordRow';
import { filterChengyu } from '../entryFilters';
import { ResultList } from './ResultList';

export function ChengyuList(): ReactElement {
  const { library } = useMessages();
  const navigation = useNavigation<StackNavigation>();
  const entries = useAppSelector(state => state.content.catalog.getChengyuEntries());
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField label={library.searchChengyu} query={query} onChange={setQuery} />
      <ResultList
        key={query}
        data={filterChengyu(entries, query)}
        renderItem={({ item }) => (
          <WordRow
            word={{
              hanzi: item.idiom,
              pinyin: item.pinyin,
              glossEn: [item.figurativeEn],
              glossEs: [item.figurativeEs],
              hsk3Level: null,
            }}
            onPress={() => navigation.navigate('Chengyu', { chengyuId: item.id })}
          />
        )}
      />
    </>
  );
}
