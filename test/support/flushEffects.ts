// Lets a rendered tree settle under fake timers, for less time than a toast is shown.
import { act } from '@testing-library/react-native';

/** Runs pending promises, timers and animations. React renders only between the rounds. */
export async function flushEffects() {
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(350));
}
