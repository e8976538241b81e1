// All interface text, by language and area.
import type { Language } from '../lib/content';
import { english, spanish } from './format';
import { backup } from './messages/backup';
import { common } from './messages/common';
import { decks } from './messages/decks';
import { library } from './messages/library';
import { licenses } from './messages/licenses';
import { pasteList } from './messages/pasteList';
import { practice } from './messages/practice';
import { problems } from './messages/problems';
import { reader } from './messages/reader';
import { recovery } from './messages/recovery';
import { review } from './messages/review';
import { settings } from './messages/settings';
import { today } from './messages/today';
import { welcome } from './messages/welcome';
import { word } from './messages/word';

const AREAS = {
  format: { en: english, es: spanish },
  backup,
  common,
  decks,
  library,
  licenses,
  pasteList,
  practice,
  problems,
  reader,
  recovery,
  review,
  settings,
  today,
  welcome,
  word,
};

export type Messages = { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] } & {
  /** Picks the interface language's version of a piece of content. */
  localize<Value>(en: Value, es: Value): Value;
};

function collectMessages(language: Language): Messages {
  const areas = Object.entries(AREAS).map(([area, translations]) => [area, translations[language]]);
  return {
    ...Object.fromEntries(areas),
    localize: (en, es) => (language === 'en' ? en : es),
  } as Messages;
}

export const MESSAGES: Record<Language, Messages> = {
  en: collectMessages('en'),
  es: collectMessages('es'),
};

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };
