// Locale-aware numbers, plurals and dates.
import type { Language } from '../lib/content';

export interface Formatter {
  formatNumber(value: number): string;
  /** `percentage` runs from 0 to 100. */
  formatPercent(percentage: number): string;
  /** Both languages use the singular for exactly 1. */
  formatCount(count: number, singular: string, plural: string): string;
  formatDate(time: number): string;
  formatLongDate(time: number): string;
  formatTime(time: number): string;
  formatWeekday(time: number): string;
}

/** Constructing an Intl object is slow on Hermes, so each is created on first use and kept. */
function createLazily<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

function createFormatter(language: Language): Formatter {
  const getNumberFormat = createLazily(
    () => new Intl.NumberFormat(language, { maximumFractionDigits: 1 }),
  );
  const getPercentFormat = createLazily(
    () => new Intl.NumberFormat(language, { style: 'percent' }),
  );
  const formatNumber = (value: number): string => getNumberFormat().format(value);
  // A date format keeps the time zone that it was created in, so these are not cached.
  const formatMoment = (time: number, options: Intl.DateTimeFormatOptions): string =>
    new Intl.DateTimeFormat(language, options).format(time);
  return {
    formatNumber,
    formatPercent: percentage => getPercentFormat().format(percentage / 100),
    formatCount: (count, singular, plural) =>
      `${formatNumber(count)} ${count === 1 ? singular : plural}`,
    formatDate: time => formatMoment(time, { day: 'numeric', month: 'short', year: 'numeric' }),
    formatLongDate: time => formatMoment(time, { weekday: 'long', day: 'numeric', month: 'long' }),
    formatTime: time => formatMoment(time, { hour: 'numeric', minute: '2-digit' }),
    formatWeekday: time => formatMoment(time, { weekday: 'short' }),
  };
}

export const english = createFormatter('en');
export const spanish = createFormatter('es');

/** The language to use until the learner has chosen one. */
export function getSystemLanguage(): Language {
  return new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('es') ? 'es' : 'en';
}
