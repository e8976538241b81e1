// The virtual list of a text's lines. It keeps the selected word above the word sheet.
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import type { Line } from '../../../lib/reading/lines';
import { findLineIndex, getLineTop } from '../textMetrics';
import { TextLine, type LineContext } from './TextLine';

export interface LineListProps {
  lines: readonly Line[];
  context: LineContext;
  viewportHeight: number;
  /** The height at the bottom that the word sheet covers when it is open. */
  coveredHeight: number;
  selectedOffset: number | undefined;
  getScrollOffset(): number;
  setScrollOffset(textOffset: number): void;
}

export function LineList({
  lines,
  context,
  viewportHeight,
  coveredHeight,
  selectedOffset,
  getScrollOffset,
  setScrollOffset,
}: LineListProps): ReactElement {
  const { metrics } = context;
  const getTop = (index: number): number => getLineTop(lines, index, metrics);
  const findLineAt = (textOffset: number): number =>
    findLineIndex(lines, index => lines[index].textOffset <= textOffset);
  const [initialIndex] = useState(() => {
    // An edit or a smaller font can leave the saved offset beyond the end of the scrollable range.
    const maxScrollTop = getTop(lines.length) + coveredHeight - viewportHeight;
    return Math.min(
      findLineAt(getScrollOffset()),
      findLineIndex(lines, index => getTop(index) <= maxScrollTop),
    );
  });
  const listRef = useRef<FlatList<Line>>(null);
  const scrollTop = useRef(getTop(initialIndex));
  const selectedIndex = selectedOffset === undefined ? undefined : findLineAt(selectedOffset);
  const selectedBottom =
    selectedIndex === undefined ? undefined : getTop(selectedIndex) + metrics.lineHeight;

  useEffect(() => {
    if (selectedBottom === undefined) return;
    const minScrollTop = selectedBottom + coveredHeight - viewportHeight;
    if (scrollTop.current < minScrollTop) listRef.current?.scrollToOffset({ offset: minScrollTop });
  }, [selectedBottom, coveredHeight, viewportHeight]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollTop.current = event.nativeEvent.contentOffset.y;
    const firstVisibleTop = scrollTop.current + metrics.lineHeight / 2;
    setScrollOffset(
      lines[findLineIndex(lines, index => getTop(index) <= firstVisibleTop)]?.textOffset ?? 0,
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="reading-text"
      data={lines}
      keyExtractor={line => String(line.textOffset)}
      renderItem={({ item, index }) => (
        <TextLine
          line={item}
          height={getTop(index + 1) - getTop(index)}
          selectedOffset={index === selectedIndex ? selectedOffset : undefined}
          context={context}
        />
      )}
      getItemLayout={(_, index) => ({
        index,
        offset: getTop(index),
        length: getTop(index + 1) - getTop(index),
      })}
      initialScrollIndex={initialIndex}
      initialNumToRender={Math.ceil(viewportHeight / metrics.lineHeight)}
      windowSize={3}
      onScroll={handleScroll}
      scrollEventThrottle={50}
      contentContainerStyle={{ paddingBottom: coveredHeight }}
    />
  );
}
