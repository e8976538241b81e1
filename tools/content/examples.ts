// Compiles the example sentences of the tables: "这 本 书 我 明天 还{huan2} 你 。"
import type { StoredExample } from '../../src/data/assets';
import type { ExampleToken } from '../../src/lib/content';
import { splitSyllables } from '../../src/lib/pinyin/syllables';
import { HAN_PATTERN } from '../../src/lib/text';
import { createSentenceAudioKey } from './audioKeys';
import type { ProblemList, RowLocation } from './problems';
import { applySandhi, type SpokenCharacter } from './sandhi';
import type { WordList } from './wordList';
import type { JoinedWord } from './words';

/** Groups: spelling, stated reading, punctuation, any other character. */
const SENTENCE_PARTS = new RegExp(
  `(${HAN_PATTERN}+)(?:\\{([^}]*)\\})?|([，。！？、：；“”‘’…—《》（）]+)|(\\S)`,
  'g',
);

export interface ExampleSource extends RowLocation {
  id: string;
  owner: { wordId: string } | { grammarId: string } | { chengyuId: string };
  /** The word that the sentence must contain as a token. */
  requiredWord?: JoinedWord;
  sentence: string;
  en: string;
  es: string;
}

export class ExampleCompiler {
  private readonly wordList: WordList;
  private readonly problems: ProblemList;
  private readonly locationsByText = new Map<string, string>();

  constructor(wordList: WordList, problems: ProblemList) {
    this.wordList = wordList;
    this.problems = problems;
  }

  compileExample(source: ExampleSource): StoredExample {
    const tokens = this.parseSentence(source);
    this.checkRequiredWord(source, tokens);
    this.checkNotRepeated(source, tokens);
    return {
      id: source.id,
      ...source.owner,
      tokens: tokens.map(({ text, pinyin }) => (pinyin ? [text, pinyin] : [text])),
      en: source.en,
      es: source.es,
      audioKey: createSentenceAudioKey(tokens),
    };
  }

  private parseSentence(source: ExampleSource): ExampleToken[] {
    const parts = Array.from(source.sentence.matchAll(SENTENCE_PARTS), groups => {
      const [part, spelling, statedPinyin, , otherCharacter] = groups;
      if (otherCharacter) this.problems.add(source, `unexpected "${part}" in example`);
      if (spelling) return this.readWord(source, spelling, statedPinyin);
      return [{ character: part, syllable: undefined, isFixed: true, startsToken: true }];
    });
    const syllables = applySandhi(parts.flat());
    return parts.map(characters => ({
      text: characters.map(({ character }) => character).join(''),
      pinyin: syllables.splice(0, characters.length).join(' ') || undefined,
    }));
  }

  private readWord(
    source: RowLocation,
    spelling: string,
    statedPinyin: string | undefined,
  ): SpokenCharacter[] {
    if (statedPinyin !== undefined && !this.wordList.fitsCharacters(spelling, statedPinyin)) {
      this.problems.add(source, `pinyin "${statedPinyin}" does not fit ${spelling}`);
    }
    const syllables = splitSyllables(statedPinyin ?? this.fillPinyin(source, spelling));
    const isBuiltin = this.wordList.findByHanzi(spelling).some(word => word.row);
    const characters = Array.from(spelling);
    return characters.map((character, index) => ({
      character,
      syllable: syllables[index],
      isFixed: statedPinyin !== undefined || (isBuiltin && index < characters.length - 1),
      startsToken: index === 0,
    }));
  }

  /** A spelling without an entry, such as a number, is read character by character. */
  private fillPinyin(source: RowLocation, spelling: string): string {
    const readings = this.wordList.findUsualReadings(spelling);
    const characters = Array.from(spelling);
    if (readings.length === 0 && characters.length > 1) {
      return characters.map(character => this.fillPinyin(source, character)).join(' ');
    }
    if (readings.length !== 1) {
      const choices = readings.join(' or ') || 'no dictionary entry';
      this.problems.add(source, `the reading of ${spelling} must be stated (${choices})`);
    }
    return readings[0] ?? '';
  }

  private checkRequiredWord(source: ExampleSource, tokens: readonly ExampleToken[]): void {
    const { requiredWord } = source;
    if (!requiredWord) return;
    const isPresent = tokens.some(({ text, pinyin = '' }) => {
      if (text !== requiredWord.hanzi) return false;
      // A stated reading may differ in a neutral tone, but must not be that of another word.
      const word = this.wordList.findWord(text, pinyin);
      return word === requiredWord || word === undefined;
    });
    if (!isPresent) this.problems.add(source, `example does not contain ${requiredWord.id}`);
  }

  private checkNotRepeated(source: RowLocation, tokens: readonly ExampleToken[]): void {
    const text = tokens.map(token => (token.pinyin ? token.text : '')).join('');
    const firstLocation = this.locationsByText.get(text);
    if (firstLocation) this.problems.add(source, `repeated example, first at ${firstLocation}`);
    else this.locationsByText.set(text, source.location);
  }
}
