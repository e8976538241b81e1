// Checks content/reading-cues.tsv on everyday sentences, with the real dictionary.
import { Dictionary } from '../../src/data/dictionary';
import { segmentText } from '../../src/lib/reading/segment';
import { createGeneratedAssetLoader } from '../../tools/content/generated';

const dictionary = new Dictionary(createGeneratedAssetLoader());

/** Returns the pinyin of the bracketed text, or undefined if that text is not one token. */
function readMarkedToken(markedSentence) {
  const [before, spelling, after] = markedSentence.split(/[[\]]/);
  let offset = 0;
  for (const token of segmentText(before + spelling + after, dictionary)) {
    if (offset === before.length && token.text === spelling) {
      return dictionary.getWord(token.wordId).pinyin.toLowerCase();
    }
    offset += token.text.length;
  }
  return undefined;
}

function listReadings(spelling) {
  return dictionary.findWords(spelling).map(word => word.pinyin);
}

const SENTENCES = {
  'frequent characters': [
    ['我们[都]是学生。', 'dou1'],
    ['小王[都]知道了。', 'dou1'],
    ['成都是美食之[都]。', 'du1'],
    ['他[还]没来', 'hai2'],
    ['你[还]回来吗？', 'hai2'],
    ['我明天[还]你钱。', 'huan2'],
    ['借的书要按时[还]。', 'huan2'],
    ['我买[了]三本书。', 'le5'],
    ['我[得]走了', 'dei3'],
    ['这事[得]问老师。', 'dei3'],
    ['你可能[得]等一会儿。', 'dei3'],
    ['他跑[得很]快', 'de5 hen3'],
    ['他汉语说[得]不错。', 'de5'],
    ['我打[得]过他。', 'de5'],
    ['她[得]过冠军。', 'de2'],
    ['她高兴[地]笑了。', 'de5'],
    ['我们平等[地]交流。', 'de5'],
    ['我们有计划[地]复习。', 'de5'],
    ['这块[地]是我家的。', 'di4'],
    ['请把[地]扫干净。', 'di4'],
    ['五[只]猫', 'zhi1'],
    ['树上有3[只]鸟。', 'zhi1'],
    ['他养了[只]猫。', 'zhi1'],
    ['我[只]想休息。', 'zhi3'],
    ['我周一[只]上两节课。', 'zhi3'],
    ['这条路很[长]。', 'chang2'],
    ['头发[长]了。', 'chang2'],
    ['他[长]了五厘米。', 'zhang3'],
    ['他[长]什么样？', 'zhang3'],
    ['第三[行]有错。', 'hang2'],
    ['周六[行]吗？', 'xing2'],
    ['我[为]你高兴。', 'wei4'],
    ['他[为]考试做准备。', 'wei4'],
    ['他被选[为]班长。', 'wei2'],
    ['面积[为]五十平方米。', 'wei2'],
    ['门开[着]。', 'zhe5'],
    ['别站[着]了。', 'zhe5'],
    ['他[着]了凉。', 'zhao2'],
    ['我去[过]北京。', 'guo5'],
    ['我没看[过]海。', 'guo5'],
    ['我们一起[过]春节。', 'guo4'],
    ['[过]了三天。', 'guo4'],
    ['衣服[干]了。', 'gan1'],
    ['这是谁[干]的？', 'gan4'],
    ['他在中国[教]英语。', 'jiao1'],
    ['你[数]一下。', 'shu3'],
    ['质量相当[差]。', 'cha4'],
  ],
  'words of several characters': [
    ['这些[东西]很贵。', 'dong1 xi5'],
    ['这条街[东西]走向。', 'dong1 xi1'],
    ['我吃[不了]这么多。', 'bu4 liao3'],
    ['[不了]，谢谢。', 'bu4 le5'],
    ['这座桥建于[明朝]。', 'ming2 chao2'],
    ['他[背着]书包。', 'bei1 zhe5'],
    ['他[背着]我抽烟。', 'bei4 zhe5'],
  ],
  'sequences that maximum match joins into a rare word': [
    ['他[到了]北京。', 'dao4 le5'],
    ['大家[都会]来。', 'dou1 hui4'],
    ['她[穿着]红裙子。', 'chuan1 zhe5'],
    ['路上发生[了事]故。', 'le5 shi4'],
    ['这是生活[中的]小事。', 'zhong1 de5'],
    ['他拿[着地]图。', 'zhe5 di4'],
    ['他拿[着手]机。', 'zhe5 shou3'],
    ['我们[说中]文。', 'shuo1 zhong1'],
    ['这是我[的哥]哥。', 'de5 ge1'],
    ['我们找到[了解]决办法。', 'le5 jie3'],
    ['他[受过]高等教育。', 'shou4 guo5'],
    ['她轻轻[地推]开门。', 'de5 tui1'],
    ['我猜[得到]。', 'de5 dao4'],
  ],
  'the dictionary words with the same spellings': [
    ['上海是国际[都会]。', 'du1 hui4'],
    ['她的[穿着]很朴素。', 'chuan1 zhuo2'],
    ['他想赔钱[了事]。', 'liao3 shi4'],
    ['双脚[着地]。', 'zhao2 di4'],
    ['我们[着手]准备。', 'zhuo2 shou3'],
    ['被你[说中]了。', 'shuo1 zhong4'],
    ['我想[了解]决定的原因。', 'liao3 jie3'],
    ['我想[得到]这份工作。', 'de2 dao4'],
    ['他[的确]认为如此。', 'di2 que4'],
  ],
  'names and their everyday homographs': [
    ['[曾]先生来了。', 'zeng1'],
    ['他[曾]在上海工作。', 'ceng2'],
    ['[盛]老师来了。', 'sheng4'],
    ['我[盛]了一碗汤。', 'cheng2'],
    ['他叫[塞]德里克。', 'sai4'],
    ['把书[塞]到包里。', 'sai1'],
  ],
  'traditional spellings': [
    ['他看[著]我。', 'zhe5'],
    ['他[著]有三本書。', 'zhu4'],
    ['衣服還沒[乾]。', 'gan1'],
    ['你在[幹]啥？', 'gan4'],
    ['好[麼]？', 'me5'],
    ['下課[後]再說。', 'hou4'],
    ['三[隻]貓', 'zhi1'],
    ['你有[幾]本書？', 'ji3'],
    ['我明天[還]你錢。', 'huan2'],
    ['這裡[長]著一棵樹。', 'zhang3'],
    ['他被選[為]班長。', 'wei2'],
    ['我去[過]北京。', 'guo5'],
    ['她會[彈]鋼琴。', 'tan2'],
    ['他姓[賈]。', 'jia3'],
    ['大家[都會]來。', 'dou1 hui4'],
  ],
};

describe.each(Object.entries(SENTENCES))('%s', (_group, sentences) => {
  test.each(sentences)('%s reads %s', (markedSentence, expected) => {
    expect(readMarkedToken(markedSentence)).toBe(expected);
  });
});

describe('ranking without context', () => {
  test.each([
    ['白', 'bai2'],
    ['高', 'gao1'],
    ['说', 'shuo1'],
    ['要', 'yao4'],
    ['都', 'dou1'],
    ['长', 'chang2'],
    ['东西', 'dong1 xi5'],
  ])('%s ranks %s first', (spelling, expected) => {
    expect(listReadings(spelling)[0]).toBe(expected);
  });

  test('还 ranks hai2 before huan2', () => {
    expect(listReadings('还')).toEqual(['hai2', 'huan2']);
  });

  test('an @any row sets the fallback in a text without changing the ranking', () => {
    expect(readMarkedToken('他是拆[弹]专家。')).toBe('dan4');
    expect(listReadings('弹')).toEqual(['tan2', 'dan4']);
  });
});
