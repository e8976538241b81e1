// Gives components the text of the interface language.
import { createContext, useContext } from 'react';

import type { Language } from '../lib/content';
import { MESSAGES, type Messages } from './messages';

export const LanguageContext = createContext<Language>('en');

export function useMessages(): Messages {
  return MESSAGES[useContext(LanguageContext)];
}
