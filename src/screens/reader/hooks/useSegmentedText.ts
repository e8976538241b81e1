// Loads a saved text and keeps its tokens and comprehension up to date.
import { useMemo } from 'react';

import { countWords, type WordCounts } from '../../../lib/reading/comprehension';
import { segmentText, type Token } from '../../../lib/reading/segment';
import type { StoredReading } from '../../../services/storage/userData';
import { useAppSelector } from '../../../store/hooks';
import { selectMatcher } from '../../../store/selectors/words';
import { useServices } from '../../shared/hooks/useServices';

export interface SegmentedText {
  /** Empty if the stored body is lost. */
  body: string;
  tokens: readonly Token[];
  wordCounts: WordCounts;
}

export function useSegmentedText({ bodyKey, corrections }: StoredReading): SegmentedText {
  const { repository } = useServices();
  const matcher = useAppSelector(selectMatcher);
  const body = useMemo(() => repository.readBody(bodyKey) ?? '', [repository, bodyKey]);
  return useMemo(() => {
    const tokens = segmentText(body, matcher, corrections);
    return { body, tokens, wordCounts: countWords(tokens) };
  }, [body, matcher, corrections]);
}
