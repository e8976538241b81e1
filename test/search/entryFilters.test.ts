// Search in the grammar points and the chengyu, on the fixture.
import { filterChengyu, filterGrammarPoints } from '../../src/screens/library/entryFilters';
import { openStore } from '../support/openStore';

const { catalog } = openStore().getState().content;

test.each(['', ' ', '吗', 'QUESTIONS', 'afirmacion', '吗 statement', 'ｑｕｅｓｔｉｏｎ'])(
  '%j finds the grammar point on questions with 吗',
  query => {
    expect(filterGrammarPoints(catalog.getGrammarPoints(), query)).toMatchObject([
      { id: 'ma-question' },
    ]);
  },
);

test('a grammar point must hold every term of the query', () => {
  expect(filterGrammarPoints(catalog.getGrammarPoints(), 'questions 把')).toEqual([]);
});

test.each(['', '蛇', 'huashe', 'huà shé tiān zú', 'hua4she2', 'snake feet', 'EXCEDERSE'])(
  '%j finds 画蛇添足',
  query => {
    expect(filterChengyu(catalog.getChengyuEntries(), query)).toMatchObject([{ id: '画蛇添足' }]);
  },
);

test.each(['马', 'hua1she2', 'horse', '.*'])('%j finds no chengyu', query => {
  expect(filterChengyu(catalog.getChengyuEntries(), query)).toEqual([]);
});
