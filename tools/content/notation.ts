// Rewrites the notation of one CC-CEDICT sense as plain text.
import { formatPinyin } from '../../src/lib/pinyin/display';
import { HAN_PATTERN } from '../../src/lib/text';

export const SPELLING = `(?:${HAN_PATTERN}|[A-Za-z0-9α-ω，、：·－□○々…∼])+`;
/** "傳統|传统[chuan2 tong3]". Groups: traditional (if it differs), simplified, pinyin. */
export const REFERENCES = new RegExp(`(?:(${SPELLING})\\|)?(${SPELLING})\\[([^\\]]*)\\]`, 'g');

const TRADITIONAL_SPELLINGS = new RegExp(`${SPELLING}\\|`, 'g');
const ABBREVIATIONS: [RegExp, string][] = [
  [/\b(also|commonly) pr\./g, '$1 pronounced'],
  [/\bpr\.(?= )/g, 'pronunciation'],
  [/(?<!\ban )\babbr\. (?:for|of)\b/g, 'short for'],
  [/\babbr\. to\b/g, 'shortened to'],
  [/\babbr\./g, 'abbreviation'],
  [/\bvariant of\b/g, 'form of'],
  [/\bcoll\./g, 'colloquial'],
  [/\bfig\.(?= (?:use|meaning)\b)/g, 'figurative'],
  [/\bfig\./g, 'figuratively'],
  [/\blit\./g, 'literally'],
  [/\bonom\./g, 'onomatopoeia'],
  [/\besp\./g, 'especially'],
  [/\busu\./g, 'usually'],
  [/\bderog\./g, 'derogatory'],
  [/\bmath\./g, 'mathematics'],
  [/\binterj\./g, 'interjection'],
  [/\bexpr\./g, 'expression'],
  [/\(arch\.\)/g, '(archaic)'],
  [/\bcf\b\.?/g, 'compare'],
  [/\bTw\b/g, 'Taiwan'],
  [/\(bound form\)/g, '(in compounds)'],
  [/\bsb\b/g, 'somebody'],
  [/\bsth\b/g, 'something'],
];
/** Most senses have no abbreviation, and one test is faster than all the replacements. */
const ANY_ABBREVIATION = new RegExp(ABBREVIATIONS.map(([pattern]) => pattern.source).join('|'));

/** Brackets hold numbered pinyin or another romanization. Empty ones are part of the meaning. */
function removeReferences(sense: string): string {
  return sense
    .replace(/^\((?:\w+ )?variant of [^)]*\) /, '')
    .replace(REFERENCES, '$2')
    .replace(TRADITIONAL_SPELLINGS, '')
    .replace(/\[([^\] ][^\]]*)\]/g, (_, inner: string) =>
      /[a-z:][1-5]/.test(inner) ? formatPinyin(inner) : inner,
    );
}

export function removeNotation(sense: string): string {
  const text = /[[|]/.test(sense) ? removeReferences(sense) : sense;
  if (!ANY_ABBREVIATION.test(text)) return text;
  return ABBREVIATIONS.reduce(
    (result, [abbreviation, expansion]) => result.replace(abbreviation, expansion),
    text,
  );
}
