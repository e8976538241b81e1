// Compiles the grammar points and the chengyu, each with its two examples.
import type { EntriesAsset } from '../../src/data/assets';
import { packStrings } from '../../src/data/packed';
import type { Chengyu, GrammarPoint } from '../../src/lib/content';
import { createWordAudioKey } from './audioKeys';
import type { ExampleCompiler, ExampleSource } from './examples';
import type { ProblemList } from './problems';
import type { Row } from './tables';
import type { WordList } from './wordList';

function compileExamplePair(
  row: Row<'grammar'> | Row<'chengyu'>,
  idPrefix: string,
  target: Pick<ExampleSource, 'owner' | 'requiredWord'>,
  compiler: ExampleCompiler,
): string {
  const examples = ([1, 2] as const).map(number =>
    compiler.compileExample({
      ...target,
      location: row.location,
      id: `${idPrefix}/${number}`,
      sentence: row[`example${number}`],
      en: row[`example${number}_en`],
      es: row[`example${number}_es`],
    }),
  );
  return JSON.stringify(examples);
}

export function compileGrammar(
  rows: readonly Row<'grammar'>[],
  compiler: ExampleCompiler,
  problems: ProblemList,
): EntriesAsset<GrammarPoint> {
  problems.checkUnique(rows, 'id', row => row.id);
  const examples = rows.map(row =>
    compileExamplePair(row, `grammar/${row.id}`, { owner: { grammarId: row.id } }, compiler),
  );
  const entries = rows.map(row => ({
    id: row.id,
    level: row.level,
    title: row.title_en,
    titleEs: row.title_es,
    pattern: row.pattern_en,
    patternEs: row.pattern_es,
    explanationEn: row.explanation_en,
    explanationEs: row.explanation_es,
  }));
  return { entries, examples: packStrings(examples) };
}

export function compileChengyu(
  rows: readonly Row<'chengyu'>[],
  wordList: WordList,
  compiler: ExampleCompiler,
  problems: ProblemList,
): EntriesAsset<Chengyu> {
  problems.checkUnique(rows, 'idiom', row => row.hanzi);
  const entries: Chengyu[] = [];
  const examples: string[] = [];
  for (const row of [...rows].sort((first, second) =>
    first.pinyin.localeCompare(second.pinyin, 'en'),
  )) {
    const word = wordList.findWord(row.hanzi, row.pinyin) ?? wordList.findByHanzi(row.hanzi)[0];
    if (!word || !wordList.fitsCharacters(row.hanzi, row.pinyin)) {
      problems.add(row, `unknown word ${row.hanzi} "${row.pinyin}"`);
      continue;
    }
    const target = { owner: { chengyuId: row.hanzi }, requiredWord: word };
    examples.push(compileExamplePair(row, `chengyu/${row.hanzi}`, target, compiler));
    entries.push({
      id: row.hanzi,
      wordId: word.id,
      idiom: row.hanzi,
      pinyin: row.pinyin,
      literalEn: row.literal_en,
      literalEs: row.literal_es,
      figurativeEn: row.figurative_en,
      figurativeEs: row.figurative_es,
      storyEn: row.story_en,
      storyEs: row.story_es,
      audioKey: createWordAudioKey(row.pinyin),
    });
  }
  return { entries, examples: packStrings(examples) };
}
