// Font families and text styles. Each weight is its own family, as Android requires.

export const FONTS = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
  chinese: 'NotoSansSC-Regular',
};

export const TEXT_STYLES = {
  hero: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 40 },
  headline: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 26 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 17 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  footnote: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TEXT_STYLES;

/** The largest system font scale for text that is already large, or is in a slot of fixed size. */
export const COMPACT_MAX_FONT_SCALE = 1.25;
const LARGE_FONT_SIZE = 26;

/** Returns undefined, which means no limit, for ordinary text. */
export function getMaxFontScale(fontSize: number): number | undefined {
  return fontSize >= LARGE_FONT_SIZE ? COMPACT_MAX_FONT_SCALE : undefined;
}

/** Returns the font size at which `hanzi` fits one line of a small phone, up to `maxSize`. */
export function fitHanziSize(hanzi: string, maxSize: number, availableWidth = 280): number {
  const minSize = 22;
  return Math.max(
    minSize,
    Math.min(maxSize, Math.floor(availableWidth / Array.from(hanzi).length)),
  );
}
