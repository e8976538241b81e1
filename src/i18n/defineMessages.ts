// Pairs the English and Spanish text of one area of the app.
import type { Language } from '../lib/content';

/** The English object sets the type, so a missing or extra Spanish entry fails the type check. */
export function defineMessages<Area>(en: Area, es: NoInfer<Area>): Record<Language, Area> {
  return { en, es };
}
