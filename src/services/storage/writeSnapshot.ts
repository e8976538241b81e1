// Fills an empty generation from a snapshot, in steps between which the screen can update.
import { splitIntoChunks } from '../../lib/collections';
import { Progress, type ProgressListener } from '../../lib/progress';
import type { WordCounts } from '../../lib/reading/comprehension';
import type { Snapshot } from '../../lib/records';
import type { Generation } from './generation';
import { LOGS_PER_CHUNK } from './logArchive';
import type { DeviceState, StoredReading } from './userData';

export interface SnapshotWriteOptions {
  countWords(reading: Snapshot['readings'][number]): WordCounts;
  onProgress: ProgressListener;
}

export async function writeSnapshot(
  generation: Generation,
  snapshot: Snapshot,
  device: DeviceState,
  { countWords, onProgress }: SnapshotWriteOptions,
): Promise<void> {
  const logChunks = splitIntoChunks(snapshot.reviewLogs, LOGS_PER_CHUNK);
  const progress = new Progress(logChunks.length + snapshot.readings.length, onProgress);
  for (const chunk of logChunks) {
    generation.logs.setCommittedState(generation.logs.writeChunks(chunk));
    await progress.advance();
  }
  const readings: StoredReading[] = [];
  for (const readingWithBody of snapshot.readings) {
    const { body, ...reading } = readingWithBody;
    const bodyKey = generation.texts.addBody(body);
    generation.texts.cacheWordCounts(bodyKey, countWords(readingWithBody));
    readings.push({ ...reading, bodyKey });
    await progress.advance();
  }
  const { cardStates, userDecks, deckCards, userWords, settings, studyState } = snapshot;
  generation.applyInMemory({
    put: { cards: cardStates, decks: userDecks, deckCards, userWords, readings },
    settings,
    studyState,
    device,
  });
  generation.compact();
}
