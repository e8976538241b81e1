// Error handling for the writes that follow a commit point.

/**
 * Runs a redundant write or a clean-up. The change itself is already durable, so a failure here must
 * not be reported as a failed save; a later launch, read or compaction completes the step.
 */
export function runAfterCommit(description: string, step: () => void): void {
  try {
    step();
  } catch (error) {
    console.warn(`Post-commit step failed: ${description}`, error);
  }
}
