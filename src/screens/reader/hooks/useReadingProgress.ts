// Stores an open text's scroll offset, comprehension and word counts.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import type { WordCounts } from '../../../lib/reading/comprehension';
import type { StoredReading } from '../../../services/storage/userData';
import { saveReadingProgress } from '../../../store/commands/readings';
import { useRunCommand } from '../../shared/hooks/useRunCommand';

const SAVE_DEBOUNCE_MS = 400;

interface ReadingProgress {
  getScrollOffset(): number;
  setScrollOffset(textOffset: number): void;
}

/** Saves after a pause in scrolling or marking, and at once when the screen or the app is left. */
export function useReadingProgress(
  reading: StoredReading,
  wordCounts: WordCounts,
  comprehension: number | null,
): ReadingProgress {
  const runCommand = useRunCommand();
  const scrollOffset = useRef(reading.scrollOffset ?? 0);
  const pendingSave = useRef<{ timer: ReturnType<typeof setTimeout>; run(): void }>(undefined);

  const flushSave = useCallback(() => {
    const save = pendingSave.current;
    pendingSave.current = undefined;
    clearTimeout(save?.timer);
    save?.run();
  }, []);

  const scheduleSave = useCallback(() => {
    clearTimeout(pendingSave.current?.timer);
    pendingSave.current = {
      timer: setTimeout(flushSave, SAVE_DEBOUNCE_MS),
      run: () => runCommand(saveReadingProgress(reading.id, scrollOffset.current, wordCounts)),
    };
  }, [flushSave, runCommand, reading.id, wordCounts]);

  useEffect(scheduleSave, [scheduleSave, comprehension]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', flushSave);
      return () => {
        subscription.remove();
        flushSave();
      };
    }, [flushSave]),
  );

  return {
    getScrollOffset: () => scrollOffset.current,
    setScrollOffset(textOffset) {
      if (textOffset === scrollOffset.current) return;
      scrollOffset.current = textOffset;
      scheduleSave();
    },
  };
}
