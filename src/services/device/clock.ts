// The phone's system clock.
import type { Clock } from '../types';

export const deviceClock: Clock = {
  getTime: (): number => Date.now(),
};
