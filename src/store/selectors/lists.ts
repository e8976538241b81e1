// Matches a pasted list against the dictionary and the learner's own words.
import { createListPreview, type ListPreview } from '../../lib/lists/preview';
import type { RootState } from '../store';
import { selectWordFinder } from './words';

/** Throws an InputError if `text` is empty or has too many lines. */
export function selectListPreview(state: RootState, text: string): ListPreview {
  return createListPreview(text, selectWordFinder(state));
}
