// The output of `npm run content`.
import { createGeneratedAssetLoader } from '../../tools/content/generated';
import { openStore } from '../support/openStore';

export const loadAsset = createGeneratedAssetLoader();
export const { dictionary, catalog } = openStore({ loadAsset }).getState().content;

export function listAllWords() {
  const wordCount = loadAsset('lexicon').wordCount;
  return Array.from({ length: wordCount }, (_, wordIndex) => dictionary.getWordAt(wordIndex));
}
