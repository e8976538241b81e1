// Reduces a cell of an exported list to plain text.
import { decode } from 'html-entities';

import { normalizeText } from '../reading/normalize';

/** Only known names, with no attributes or with assigned ones, so "a < b" and "<verb>" stay text. */
function createTagPattern(names: string): RegExp {
  return new RegExp(`</?(?:${names})(?:\\s[^<>=]*=[^<>]*|\\s*/?)>`, 'gi');
}

const BLOCK_TAGS = createTagPattern('br|hr|div|p|ul|ol|li|table|tbody|tr|td|th|h[1-6]|blockquote');
const INLINE_TAGS = createTagPattern(
  'a|b|i|u|s|em|strong|span|font|img|audio|sub|sup|small|big|mark|code|center|ruby|rb|rt|rp',
);
const HIDDEN_ELEMENTS = /<(rt|rp|style|script)\b[^<>]*>[^<]*<\/\1>|<!--[^<>]*>/gi;
const ANKI_SOUND_TAGS = /\[sound:[^[\]]*\]/g;
const ANKI_CLOZES = /\{\{c\d+::([^{}:]*)(?:::[^{}]*)?\}\}/g;
const MARKDOWN_BOLD = /\*\*([^*]+)\*\*/g;
/** Pleco marks up definitions with private-use characters. */
const PLECO_LINE_BREAKS = /\ueab1/g;
const PLECO_FORMATTING = /[\ueab0-\ueaff]/g;
const MARKUP_CHARACTER = /[<&[{*\ueab0-\ueaff]/;
const EMOJI = /[\ud83c-\ud83e]/;
const FULL_WIDTH_ALPHANUMERICS = /[０-９Ａ-Ｚａ-ｚ]+/g;

function removeMarkup(cell: string): string {
  const text = cell
    .replace(HIDDEN_ELEMENTS, '')
    .replace(BLOCK_TAGS, '\n')
    .replace(INLINE_TAGS, '')
    .replace(ANKI_SOUND_TAGS, '')
    .replace(ANKI_CLOZES, '$1')
    .replace(MARKDOWN_BOLD, '$1')
    .replace(PLECO_LINE_BREAKS, '\n')
    .replace(PLECO_FORMATTING, '');
  return decode(text, { scope: 'strict' });
}

/** The result is trimmed, and each run of white space in it is one space or one line break. */
export function convertToPlainText(cell: string): string {
  const text = MARKUP_CHARACTER.test(cell) ? removeMarkup(cell) : cell;
  // The invisible characters within an emoji are part of it.
  const visibleText = EMOJI.test(text) ? text : normalizeText(text, {}).text;
  return visibleText
    .replace(FULL_WIDTH_ALPHANUMERICS, characters => characters.normalize('NFKC'))
    .replace(/[a-z][\u0300-\u036f]+/gi, letter => letter.normalize('NFC'))
    .replace(/\s+/g, spaces => (spaces.includes('\n') ? '\n' : ' '))
    .trim();
}
