// Chooses which glosses and translations to show.
import { LANGUAGES, type Language, type Word } from './content';
import type { Settings } from './records';

export type GlossSettings = Pick<Settings, 'uiLang' | 'showEn' | 'showEs'>;

export interface GlossLine {
  language: Language;
  glosses: string[];
  /** True if the line stands in for an enabled language that has no gloss. It gets a label. */
  isFallback: boolean;
}

/** Returns the enabled languages, the interface language first. */
export function getGlossLanguages({ uiLang, showEn, showEs }: GlossSettings): Language[] {
  const languages: Language[] = uiLang === 'es' ? ['es', 'en'] : ['en', 'es'];
  return languages.filter(language => (language === 'en' ? showEn : showEs));
}

export function getGlossLines(
  word: Pick<Word, 'glossEn' | 'glossEs'>,
  settings: GlossSettings,
): GlossLine[] {
  const createLines = (languages: readonly Language[], isFallback: boolean): GlossLine[] =>
    languages
      .map(language => ({
        language,
        glosses: language === 'en' ? word.glossEn : word.glossEs,
        isFallback,
      }))
      .filter(line => line.glosses.length > 0);
  const lines = createLines(getGlossLanguages(settings), false);
  return lines.length > 0 ? lines : createLines(LANGUAGES, true);
}
