// Settings, the gloss rule and the first launch.
import { getGlossLines } from '../../src/lib/glosses';
import { InputError } from '../../src/lib/inputError';
import { DEFAULT_SETTINGS } from '../../src/lib/records';
import {
  completeOnboarding,
  updateSettings,
  type OnboardingChoices,
} from '../../src/store/commands/settings';
import { selectDeckWordIds } from '../../src/store/selectors/decks';
import { selectSettings, selectWord } from '../../src/store/selectors/words';
import { openStore } from '../support/openStore';
import {
  failNextWrite,
  getQueue,
  readStoredData,
  relaunchApp,
  WRITE_ERROR,
  type TestStore,
} from './study';

let store: TestStore;

beforeEach(() => {
  store = openStore();
});

describe('updateSettings', () => {
  test('changes only the given fields', () => {
    store.dispatch(updateSettings({ dailyNew: 0 }));
    store.dispatch(updateSettings({ retention: 0.95 }));
    expect(readStoredData(store).settings).toEqual({
      ...DEFAULT_SETTINGS,
      dailyNew: 0,
      retention: 0.95,
    });
  });

  test('a failed write keeps the previous value', () => {
    failNextWrite(store);
    expect(() => store.dispatch(updateSettings({ dailyNew: 5 }))).toThrow(WRITE_ERROR);
    expect(selectSettings(store.getState()).dailyNew).toBe(20);
  });
});

describe('gloss languages', () => {
  test('with English off a card shows only Spanish', () => {
    store.dispatch(updateSettings({ showEn: false }));
    const word = selectWord(store.getState(), '茶:cha2')!;
    expect(getGlossLines(word, selectSettings(store.getState()))).toEqual([
      { language: 'es', glosses: ['té'], isFallback: false },
    ]);
  });

  test('a word without a gloss in the enabled language falls back to the other', () => {
    store.dispatch(updateSettings({ showEn: false }));
    const word = { glossEn: ['cat'], glossEs: [] };
    expect(getGlossLines(word, selectSettings(store.getState()))).toEqual([
      { language: 'en', glosses: ['cat'], isFallback: true },
    ]);
  });

  test.each([
    ['showEn', 'showEs'],
    ['showEs', 'showEn'],
  ] as const)('with %s off, %s cannot be turned off', (first, second) => {
    store.dispatch(updateSettings({ [first]: false }));
    expect(() => store.dispatch(updateSettings({ [second]: false }))).toThrow(
      new InputError({ code: 'lastGlossLanguage' }),
    );
    expect(readStoredData(store).settings[second]).toBe(true);
  });
});

describe('completeOnboarding', () => {
  function submitChoices(choices: Partial<OnboardingChoices>) {
    store.dispatch(
      completeOnboarding({
        uiLang: 'en',
        glosses: 'both',
        level: undefined,
        marksLowerLevelsKnown: false,
        ...choices,
      }),
    );
  }

  test('is not asked again on the next launch', () => {
    submitChoices({});
    expect(relaunchApp(store).getState().userData.device.isOnboarded).toBe(true);
  });

  test.each([
    ['en', { showEn: true, showEs: false }],
    ['es', { showEn: false, showEs: true }],
    ['both', { showEn: true, showEs: true }],
  ] as const)(
    'stores the gloss choice "%s" apart from the interface language',
    (glosses, expected) => {
      submitChoices({ uiLang: 'es', glosses });
      expect(readStoredData(store).settings).toMatchObject({ uiLang: 'es', ...expected });
    },
  );

  test('without a level no deck is started', () => {
    submitChoices({});
    expect(readStoredData(store).studyState.startedDeckIds).toEqual([]);
  });

  test("a level starts that level's deck", () => {
    submitChoices({ level: 3 });
    expect(getQueue(store).newIds).toEqual(['还:huan2']);
  });

  test.each([
    [{ level: 3, marksLowerLevelsKnown: true }, ['hsk-1', 'hsk-2']],
    [{ level: 3, marksLowerLevelsKnown: false }, []],
    [{ level: 1, marksLowerLevelsKnown: true }, []],
    [{ level: undefined, marksLowerLevelsKnown: true }, []],
  ] as const)('%j marks the words of %j known', (choices, deckIds) => {
    submitChoices(choices);
    const wordIds = deckIds.flatMap(deckId => selectDeckWordIds(store.getState(), deckId));
    expect(readStoredData(store).cardStates).toMatchObject(
      wordIds.map(wordId => ({ wordId, known: true })),
    );
  });

  test('a failed write stores none of the choices', () => {
    const storedData = readStoredData(store);
    failNextWrite(store);
    expect(() => submitChoices({ level: 3, marksLowerLevelsKnown: true })).toThrow(WRITE_ERROR);
    expect(readStoredData(store)).toEqual(storedData);
    expect(store.getState().userData.device.isOnboarded).toBe(false);
  });
});
