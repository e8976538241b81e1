// Reports the progress of a long job, and yields to the event loop so that it can be drawn.

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const REPORT_INTERVAL = 0.02;

export class Progress {
  private readonly stepCount: number;
  private readonly listener: ProgressListener;
  private completedCount = 0;
  private reportedFraction = 0;

  constructor(stepCount: number, listener: ProgressListener) {
    this.stepCount = stepCount;
    this.listener = listener;
  }

  async advance(): Promise<void> {
    const fraction = ++this.completedCount / this.stepCount;
    if (fraction < 1 && fraction - this.reportedFraction < REPORT_INTERVAL) return;
    this.reportedFraction = fraction;
    this.listener(fraction);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
}
