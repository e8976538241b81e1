// Writes 一 and 不 in an example as they are spoken.
import { getTone } from '../../src/lib/pinyin/syllables';

export interface SpokenCharacter {
  character: string;
  /** Undefined on punctuation. */
  syllable: string | undefined;
  /** True if a table states the syllable, or the syllabus has fixed it inside a word. */
  isFixed: boolean;
  startsToken: boolean;
}

/** After these, 一 is an ordinal or the last digit of a number. */
const BEFORE_COUNTING_YI = /(?:[第初十零〇]|星期|礼拜|分之)$/;
/** Before these, 一 is a date, a number's name or one digit of a sequence. */
const AFTER_COUNTING_YI = /^(?:[月号楼一二三四五六七八九零〇]|年级)/;

function joinCharacters(characters: readonly SpokenCharacter[]): string {
  return characters.map(({ character }) => character).join('');
}

/** Returns the spoken syllable of each character. */
export function applySandhi(characters: readonly SpokenCharacter[]): (string | undefined)[] {
  return characters.map(({ character, syllable, isFixed, startsToken }, index) => {
    const next: SpokenCharacter | undefined = characters[index + 1];
    if (isFixed || !next?.syllable) return syllable;
    // 个 is often neutral, but its underlying fourth tone still triggers the change.
    const precedesFourthTone = getTone(next.syllable) === 4 || next.character === '个';
    if (character === '不' && syllable === 'bu4') {
      return precedesFourthTone ? 'bu2' : 'bu4';
    }
    if (character !== '一' || syllable !== 'yi1' || (!startsToken && next.startsToken)) {
      return syllable;
    }
    const isCounting =
      BEFORE_COUNTING_YI.test(joinCharacters(characters.slice(0, index))) ||
      AFTER_COUNTING_YI.test(joinCharacters(characters.slice(index + 1)));
    if (isCounting) return 'yi1';
    return precedesFourthTone ? 'yi2' : 'yi4';
  });
}
