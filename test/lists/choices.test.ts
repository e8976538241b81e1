// From a preview and the learner's choices to a stored deck.
import {
  applyDecision,
  applyReading,
  createDeckEntries,
  NO_CHOICES,
} from '../../src/screens/pasteList/choices';
import { createDeck } from '../../src/store/commands/decks';
import { selectDeckWordIds } from '../../src/store/selectors/decks';
import { selectListPreview } from '../../src/store/selectors/lists';
import { selectCard, selectWord } from '../../src/store/selectors/words';
import { openStore } from '../support/openStore';
import { loadAsset, previewList } from './previewList';

const KEPT = { input: { hanzi: 'xyzq', pinyin: '', gloss: 'prueba' }, isKept: true };
const KEEP_XYZQ = applyDecision(NO_CHOICES, previewList('xyzq').unmatched[0], KEPT);

function saveList(text: string, choices = NO_CHOICES) {
  const { dispatch, getState, clock } = openStore({ loadAsset });
  const entries = createDeckEntries(previewList(text), choices, 'es', clock.getTime());
  const deckId = dispatch(createDeck('Week 1', entries));
  const state = getState();
  return { state, words: selectDeckWordIds(state, deckId).map(id => selectWord(state, id)) };
}

test('an unmatched line is skipped by default', () => {
  expect(saveList('学习\nxyzq\n朋友').words).toMatchObject([{ hanzi: '学习' }, { hanzi: '朋友' }]);
});

test('a kept line becomes a user word at its position in the list', () => {
  expect(saveList('学习\nxyzq\n朋友', KEEP_XYZQ).words).toMatchObject([
    { hanzi: '学习' },
    { hanzi: 'xyzq', source: 'user', glossEs: ['prueba'] },
    { hanzi: '朋友' },
  ]);
});

test('a kept line matches in a later list', () => {
  const { state, words } = saveList('xyzq', KEEP_XYZQ);
  expect(selectListPreview(state, 'xyzq').matched.map(line => line.word)).toEqual(words);
});

test('the gloss becomes the note of the chosen reading', () => {
  const text = '长\tzhang3\tlong';
  const [line] = previewList(text).matched;
  const [reading] = line.readings.filter(word => word.pinyin === 'chang2');
  const { state, words } = saveList(text, applyReading(NO_CHOICES, line, reading));
  expect(words).toEqual([reading]);
  expect(selectCard(state, reading.id)?.note).toBe('long');
});
