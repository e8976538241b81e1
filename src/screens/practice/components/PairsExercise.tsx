// A set of matching pairs: hanzi in one column and glosses in the other.
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useMessages } from '../../../i18n/useMessages';
import { PAIR_COUNT, type PairColumns } from '../../../lib/practice/pairs';
import {
  clearAttempt,
  getAttemptOutcome,
  getResults,
  getTileState,
  INITIAL_BOARD,
  toggleTile,
} from '../../../lib/practice/pairsBoard';
import type { WordResult } from '../../../lib/practice/round';
import { fitHanziSize } from '../../../theme/typography';
import { ExerciseLayout } from './ExerciseLayout';
import { GlossTile, HanziTile, type PairTileProps } from './PairTiles';

const OUTCOME_DURATION_MS = 600;
const MAX_HANZI_SIZE = 28;
/** The inner width of a hanzi tile on a small phone. */
const HANZI_WIDTH = 90;

interface PairsExerciseProps {
  columns: PairColumns;
  onFinish(results: WordResult[]): void;
}

export function PairsExercise({ columns, onFinish }: PairsExerciseProps): ReactElement {
  const { practice } = useMessages();
  const [board, setBoard] = useState(INITIAL_BOARD);
  const fontSize = Math.min(
    ...columns.hanzi.map(pair => fitHanziSize(pair.word.hanzi, MAX_HANZI_SIZE, HANZI_WIDTH)),
  );

  useEffect(() => {
    const outcome = getAttemptOutcome(board);
    if (!outcome) return;
    AccessibilityInfo.announceForAccessibility(practice.outcomes[outcome]);
    const timer = setTimeout(() => {
      if (board.matchedWordIds.length === PAIR_COUNT) onFinish(getResults(board));
      else setBoard(clearAttempt);
    }, OUTCOME_DURATION_MS);
    return () => clearTimeout(timer);
  }, [board, onFinish, practice]);

  function getTileProps(column: keyof PairColumns, rowIndex: number): PairTileProps {
    const pair = columns[column][rowIndex];
    const tile = { column, wordId: pair.word.id };
    return {
      pair,
      state: getTileState(board, tile),
      onPress: () => setBoard(current => toggleTile(current, tile)),
    };
  }

  return (
    <ExerciseLayout
      progress={{ completedCount: board.matchedWordIds.length, totalCount: PAIR_COUNT }}
      instruction={practice.modes.matchingPairs.instruction}
    >
      <View className="grow justify-center gap-2">
        {columns.hanzi.map(({ word }, rowIndex) => (
          <View key={word.id} className="min-h-[80px] flex-row gap-2">
            <HanziTile {...getTileProps('hanzi', rowIndex)} fontSize={fontSize} />
            <GlossTile {...getTileProps('gloss', rowIndex)} />
          </View>
        ))}
      </View>
    </ExerciseLayout>
  );
}
