// Builds look-alike questions: a word with one character blanked, and confusables to choose from.
import type { Word } from '../content';
import { getGlossLines } from '../glosses';
import { getCitationSyllables, getTone, removeTone } from '../pinyin/syllables';
import { sampleQuestions, type CountRange, type PracticeSource } from './round';
import { shuffleItems, type RandomSource } from './shuffle';

export const LOOK_ALIKE_COUNT_RANGE: CountRange = { min: 3, max: 10 };
const MAX_DISTRACTOR_COUNT = 3;
const NEUTRAL_TONE = 5;

export interface LookAlikeQuestion {
  word: Word;
  /** The blanked character. It occurs exactly once in `word.hanzi`. */
  answer: string;
  /** The answer and one to three distractors, shuffled. */
  options: string[];
}

/** After the first syllable a neutral tone equals any tone, because dictionaries differ there. */
function haveSameReading(first: Word, second: Word): boolean {
  const firstSyllables = getCitationSyllables(first.hanzi, first.pinyin);
  const secondSyllables = getCitationSyllables(second.hanzi, second.pinyin);
  if (firstSyllables.length !== secondSyllables.length) return false;
  return firstSyllables.every((syllable, index) => {
    const other = secondSyllables[index];
    const ignoresTone = index > 0 && [syllable, other].map(getTone).includes(NEUTRAL_TONE);
    return ignoresTone ? removeTone(syllable) === removeTone(other) : syllable === other;
  });
}

/** Returns the confusables of `answer`, except those that spell a homophone of `word`. */
function findDistractors(word: Word, answer: string, source: PracticeSource): string[] {
  const confusables = new Set(
    source.confusableSets.filter(set => set.chars.includes(answer)).flatMap(set => set.chars),
  );
  confusables.delete(answer);
  return [...confusables].filter(character => {
    const otherWords = source.findWords(word.hanzi.replace(answer, character));
    return !otherWords.some(otherWord => haveSameReading(word, otherWord));
  });
}

function createQuestion(
  word: Word,
  source: PracticeSource,
  random: RandomSource,
): LookAlikeQuestion | undefined {
  const glosses = getGlossLines(word, source.glossSettings).flatMap(line => line.glosses);
  if (!word.pinyin || glosses.length === 0) return undefined;
  for (const answer of shuffleItems(Array.from(word.hanzi), random)) {
    const visibleTexts = [word.hanzi.replace(answer, ''), ...glosses];
    if (visibleTexts.some(text => text.includes(answer))) continue;
    const distractors = shuffleItems(findDistractors(word, answer, source), random).slice(
      0,
      MAX_DISTRACTOR_COUNT,
    );
    if (distractors.length === 0) continue;
    return { word, answer, options: shuffleItems([answer, ...distractors], random) };
  }
  return undefined;
}

/** Returns undefined if `source` has too few words with a confusable character. */
export function buildLookAlikeRound(
  source: PracticeSource,
  random: RandomSource,
): LookAlikeQuestion[] | undefined {
  return sampleQuestions(source, random, {
    countRange: LOOK_ALIKE_COUNT_RANGE,
    createQuestion: word => createQuestion(word, source, random),
    getUniqueKeys: question => [question.word.hanzi],
  });
}
