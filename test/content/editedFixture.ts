// Builds a temporary copy of the fixture tables in which one file is edited.
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileContent } from '../../tools/content/compile';
import { readTables } from '../../tools/content/tables';
import { FIXTURE_CONTENT_DIRECTORY, FIXTURE_SOURCES } from '../support/fixtureContent';

/** A valid vocabulary row that the fixture does not have, in column order. */
const BOOK_ROW = {
  hanzi: '书',
  pinyin: 'shu1',
  level: '1',
  hsk2: '1',
  pos: 'noun',
  categories: 'people',
  en: 'book',
  es: 'libro',
  example: '我 有 书 。',
  example_en: 'I have a book.',
  example_es: 'Tengo un libro.',
};

export function formatVocabularyRow(fields: Partial<typeof BOOK_ROW>) {
  return Object.values({ ...BOOK_ROW, ...fields }).join('\t');
}

export function buildEditedFixture(fileName: string, editText: (text: string) => string | Buffer) {
  const directory = mkdtempSync(path.join(tmpdir(), 'zilu-content-'));
  try {
    cpSync(FIXTURE_CONTENT_DIRECTORY, directory, { recursive: true });
    const filePath = path.join(directory, fileName);
    writeFileSync(filePath, editText(readFileSync(filePath, 'utf8')));
    return compileContent(readTables(directory), FIXTURE_SOURCES);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
