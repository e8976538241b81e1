// Tells what the columns of a list hold, from their names or from their contents.
import { MAX_WORD_LENGTH } from '../limits';
import { foldText, HAN_PATTERN } from '../text';

type ColumnRole = 'word' | 'pinyin' | 'gloss' | 'metadata';

/** In English, Spanish and Chinese, as foldText returns them. */
const COLUMN_NAMES: Record<ColumnRole, string> = {
  word: `word headword term vocab vocabulary hanzi character chinese mandarin simplified traditional
    simp trad zh front expression palabra termino vocabulario caracter caracteres chino simplificado
    tradicional anverso 汉字 漢字 中文 汉语 漢語 词 詞 词语 詞語 单词 單詞 生词 生詞 词汇 詞彙
    简体 簡體 繁体 繁體 简体字 簡體字 繁体字 繁體字`,
  pinyin: 'pinyin reading pronunciation pronunciacion lectura 拼音 读音 讀音 发音 發音',
  gloss: `meaning definition translation gloss english spanish back note significado definicion
    traduccion glosa ingles espanol reverso nota 意思 释义 釋義 解释 解釋 翻译 翻譯 英文 英语 英語
    西班牙语 西班牙語 备注 備註`,
  metadata: `# id no number index level hsk lesson unit chapter tag category deck date pos audio
    example numero nivel leccion unidad etiqueta categoria mazo fecha ejemplo 序号 序號 编号 編號
    词性 詞性 等级 等級 级别 級別 例句`,
};

const ROLES_BY_NAME = new Map(
  Object.entries(COLUMN_NAMES).flatMap(([role, names]) =>
    names.split(/\s+/).map(name => [name, role as ColumnRole]),
  ),
);
const MAX_COLUMN_NAME_LENGTH = 40;
/** A word alone, or with its traditional form or its pinyin after it. */
const WORD_CELL = new RegExp(`^${HAN_PATTERN}{1,${MAX_WORD_LENGTH}}(?:$|[ [(（])`);

/** Returns a role if all of `cell` is column names, as in "Words" or "Chinese (simplified)". */
export function findColumnRole(cell: string): ColumnRole | undefined {
  if (cell.length > MAX_COLUMN_NAME_LENGTH) return undefined;
  const roles = foldText(cell)
    .split(/[\s_./():：（）-]+/)
    .filter(Boolean)
    .map(name => ROLES_BY_NAME.get(name) ?? ROLES_BY_NAME.get(name.replace(/s$/, '')));
  if (roles.includes(undefined)) return undefined;
  // "Example pinyin" and "Word ID" are metadata; "Chinese meaning" is a gloss.
  return (['metadata', 'pinyin', 'gloss', 'word'] as const).find(role => roles.includes(role));
}

export function countColumnRoles(cells: readonly string[]): number {
  return new Set(cells.map(findColumnRole).filter(Boolean)).size;
}

/** Returns the indexes of the columns that hold no word, pinyin or gloss. */
export function findMetadataColumns(headerCells: readonly string[]): Set<number> {
  // A row such as "Date, 4 May" is a title, and says nothing about the columns.
  if (countColumnRoles(headerCells) < 2) return new Set();
  const roles = headerCells.map(findColumnRole);
  const namesWordAndGloss = roles.includes('word') && roles.includes('gloss');
  const isMetadata = (index: number): boolean =>
    roles[index] === 'metadata' || (roles[index] === undefined && namesWordAndGloss);
  return new Set([...roles.keys()].filter(isMetadata));
}

/**
 * Returns the index of the first column with many different Chinese words. A column of topics or
 * parts of speech repeats a few.
 */
export function findWordColumn(rows: readonly (readonly string[])[]): number {
  const wordsByColumn: Set<string>[] = [];
  for (const cells of rows) {
    cells.forEach((cell, index) => {
      wordsByColumn[index] ??= new Set();
      if (WORD_CELL.test(cell)) wordsByColumn[index].add(cell);
    });
  }
  const maxCount = wordsByColumn.reduce((count, words) => Math.max(count, words.size), 0);
  return maxCount === 0 ? 0 : wordsByColumn.findIndex(words => words.size * 2 > maxCount);
}
