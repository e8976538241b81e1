// The grammar points, with search and a level filter.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { useMessages } from '../../../i18n/useMessages';
import { formatLevel, HSK_LEVELS, type HskLevel } from '../../../lib/content';
import type { StackNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { filterGrammarPoints } from '../entryFilters';
import { LevelFilter } from './OptionFilter';
import { ResultList } from './ResultList';

const GRAMMAR_LEVELS = HSK_LEVELS.filter(level => level !== '7-9');

export function GrammarList(): ReactElement {
  const { library, localize } = useMessages();
  const navigation = useNavigation<StackNavigation>();
  const allPoints = useAppSelector(state => state.content.catalog.getGrammarPoints());
  const [query, setQuery] = useState('');
  const [level, setLevel] = useState<HskLevel>();
  const points = filterGrammarPoints(allPoints, query).filter(
    point => !level || point.level === level,
  );
  return (
    <>
      <SearchField label={library.searchGrammar} query={query} onChange={setQuery} />
      <View className="flex-row px-4 pt-1">
        <LevelFilter levels={GRAMMAR_LEVELS} value={level} onChange={setLevel} />
      </View>
      <ResultList
        key={`${level}/${query}`}
        data={points}
        renderItem={({ item }) => (
          <Row
            title={localize(item.title, item.titleEs)}
            subtitle={localize(item.pattern, item.patternEs).split(' / ')[0]}
            accessory={<Chip label={formatLevel(item.level)} />}
            onPress={() => navigation.navigate('Grammar', { grammarId: item.id })}
          />
        )}
      />
    </>
  );
}
