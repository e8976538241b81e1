// Which glosses are shown.
import { getGlossLines, type GlossSettings } from '../../src/lib/glosses';

const TEA = { glossEn: ['tea'], glossEs: ['té'] };
const SPANISH_ONLY: GlossSettings = { uiLang: 'en', showEn: false, showEs: true };

test('the interface language comes first', () => {
  const lines = getGlossLines(TEA, { uiLang: 'es', showEn: true, showEs: true });
  expect(lines.map(line => line.language)).toEqual(['es', 'en']);
});

test('a disabled language is not shown', () => {
  expect(getGlossLines(TEA, SPANISH_ONLY)).toEqual([
    { language: 'es', glosses: ['té'], isFallback: false },
  ]);
});

test('a missing gloss falls back to the other language', () => {
  expect(getGlossLines({ ...TEA, glossEs: [] }, SPANISH_ONLY)).toEqual([
    { language: 'en', glosses: ['tea'], isFallback: true },
  ]);
});

test('a word without glosses has no lines', () => {
  expect(getGlossLines({ glossEn: [], glossEs: [] }, SPANISH_ONLY)).toEqual([]);
});
