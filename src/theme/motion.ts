// The durations and distances of the app's three animations.

export const PRESS_MOTION = { scale: 0.97, durationMs: 90 };
export const REVEAL_MOTION = { rise: 10, durationMs: 260 };
export const SHEET_MOTION = { enterDurationMs: 340, exitDurationMs: 220 };
