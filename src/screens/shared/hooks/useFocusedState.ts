// The Redux state for screens whose selectors are costly.
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { useAppSelector, useAppStore } from '../../../store/hooks';
import type { RootState } from '../../../store/store';

/**
 * Returns the state, updated when the learner's data changes and the screen has the focus.
 * Screens stay mounted under a review, and must not recompute on each grade.
 */
export function useFocusedState(): RootState {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const userData = useAppSelector(
    state => state.userData,
    (previous, next) => !isFocused || previous === next,
  );
  return useMemo(() => ({ ...store.getState(), userData }), [store, userData]);
}
