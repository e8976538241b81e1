// Reads and validates the tab-separated tables of a content directory. docs/content.md has the format.
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { HSK_LEVELS, PARTS_OF_SPEECH } from '../../src/lib/content';
import { ProblemList, type RowLocation } from './problems';
import { readRows } from './rows';

function createListSchema(separator: RegExp): z.ZodType<string[], string> {
  return z.string().transform(value => value.trim().split(separator).filter(Boolean));
}

const text = z.string().trim().min(1, 'missing value');
const optionalText = z.string().trim().optional();
const slug = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected an ASCII slug');
const list = createListSchema(/\s+/);
const requiredList = list.pipe(z.array(z.string()).min(1, 'missing value'));
const glosses = createListSchema(/\s*;\s*/).pipe(
  z.array(z.string()).min(1, 'missing gloss').max(3, 'expected at most 3 glosses'),
);
const numberedLevel = z.enum(['1', '2', '3', '4', '5', '6']).transform(Number);
const twoExamples = {
  example1: text,
  example1_en: text,
  example1_es: text,
  example2: text,
  example2_en: text,
  example2_es: text,
};

const ROW_SCHEMAS = {
  vocabulary: z.object({
    hanzi: text,
    pinyin: text,
    level: z.preprocess(value => Number(value) || value, z.literal(HSK_LEVELS)),
    hsk2: z.union([numberedLevel, z.literal('').transform(() => null)]),
    pos: list.pipe(z.array(z.enum(PARTS_OF_SPEECH))),
    categories: requiredList,
    en: glosses,
    es: glosses,
    example: optionalText,
    example_en: optionalText,
    example_es: optionalText,
  }),
  'hsk2-only': z.object({ hanzi: text, pinyin: text, hsk2: numberedLevel }),
  categories: z.object({ id: slug, en: text, es: text }),
  decks: z.object({ id: slug, en: text, es: text, words: requiredList }),
  grammar: z.object({
    id: slug,
    level: numberedLevel,
    title_en: text,
    title_es: text,
    pattern_en: text,
    pattern_es: text,
    explanation_en: text,
    explanation_es: text,
    ...twoExamples,
  }),
  chengyu: z.object({
    hanzi: text,
    pinyin: text,
    literal_en: text,
    literal_es: text,
    figurative_en: text,
    figurative_es: text,
    story_en: text,
    story_es: text,
    ...twoExamples,
  }),
  confusables: z.object({ characters: requiredList }),
  'extra-readings': z.object({ hanzi: text, pinyin: text, en: glosses, es: glosses }),
  'reading-cues': z.object({ hanzi: text, pinyin: text, before: list, after: list }),
};

type TableName = keyof typeof ROW_SCHEMAS;
export type Row<Name extends TableName> = z.output<(typeof ROW_SCHEMAS)[Name]> & RowLocation;
export type Tables = { [Name in TableName]: Row<Name>[] };

/** A table is the file `<name>.tsv` or all the .tsv files of the directory `<name>`. */
function listTableFiles(directory: string, name: string): string[] {
  const tableDirectory = path.join(directory, name);
  if (!existsSync(tableDirectory)) return [`${tableDirectory}.tsv`];
  return readdirSync(tableDirectory)
    .filter(fileName => fileName.endsWith('.tsv'))
    .sort()
    .map(fileName => path.join(tableDirectory, fileName));
}

export function readTables(directory: string): Tables {
  const problems = new ProblemList();
  const tables = Object.entries(ROW_SCHEMAS).map(([name, schema]) => [
    name,
    listTableFiles(directory, name).flatMap(filePath => readRows(filePath, schema, problems)),
  ]);
  problems.throwIfAny();
  return Object.fromEntries(tables) as Tables;
}
