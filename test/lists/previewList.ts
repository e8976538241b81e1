// Previews lists against the real dictionary.
import { selectListPreview } from '../../src/store/selectors/lists';
import { createGeneratedAssetLoader } from '../../tools/content/generated';
import { openStore } from '../support/openStore';

export const loadAsset = createGeneratedAssetLoader();

const state = openStore({ loadAsset }).getState();

export function previewList(text: string) {
  return selectListPreview(state, text);
}

/** Returns "word id" or "word id = note" for each matched line, then "? line" for each other. */
export function summarizeList(text: string) {
  const { matched, unmatched } = previewList(text);
  return [
    ...matched.map(({ word, note }) => (note ? `${word.id} = ${note}` : word.id)),
    ...unmatched.map(line => `? ${line.text}`),
  ];
}
