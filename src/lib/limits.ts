// Every input limit. Lengths count code points.

export const MAX_WORD_LENGTH = 8;
export const MAX_TEXT_LENGTH = 50_000;
export const MAX_TITLE_LENGTH = 80;
export const DEFAULT_TITLE_LENGTH = 20;
export const MAX_DECK_NAME_LENGTH = 60;
export const MAX_LIST_LINES = 20_000;
/** A search uses only this much of its query, which is longer than any word or short gloss. */
export const MAX_QUERY_LENGTH = 100;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
/** Subtitle markup can make a file many times larger than its MAX_TEXT_LENGTH of dialogue. */
export const MAX_TEXT_FILE_BYTES = 5 * BYTES_PER_MEGABYTE;
/** About twice the size of 11,000 cards, 500,000 logs and 100 texts of MAX_TEXT_LENGTH. */
export const MAX_BACKUP_BYTES = 500 * BYTES_PER_MEGABYTE;

export const DAILY_NEW_RANGE = { min: 0, max: 100 } as const;
export const RETENTION_RANGE = { min: 0.8, max: 0.95 } as const;
export const READER_FONT_SIZE_RANGE = { min: 18, max: 34 } as const;
export const MAX_INTERVAL_DAYS = 36_500;
/** The number of due cards offered as a short review when there is a backlog. */
export const BACKLOG_BATCH_SIZE = 30;
