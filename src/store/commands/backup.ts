// Commands that export, import and erase all of the learner's data.
import { mergeSnapshots } from '../../lib/backup/merge';
import { readBackup, type Backup } from '../../lib/backup/readBackup';
import { writeBackup, type BackupSource, type ExportedReading } from '../../lib/backup/writeBackup';
import { InputError } from '../../lib/inputError';
import { MAX_BACKUP_BYTES } from '../../lib/limits';
import { Progress, type ProgressListener } from '../../lib/progress';
import { countWords } from '../../lib/reading/comprehension';
import { segmentText } from '../../lib/reading/segment';
import { addUserWords } from '../../lib/reading/userWordMatcher';
import { formatTimestamp, type ReviewLog, type Snapshot } from '../../lib/records';
import { getUtcOffset, MINUTE_MS } from '../../lib/scheduling/studyDay';
import { runAfterCommit } from '../../services/storage/afterCommit';
import type { Repository } from '../../services/storage/repository';
import type { StoredReading, UserData } from '../../services/storage/userData';
import { selectMatcher } from '../selectors/words';
import { userDataChanged } from '../slices';
import type { Command, RootState } from '../store';
import { commitChanges } from './storage';

export type ImportMode = 'replace' | 'merge';

/** The fraction of an import's progress that reading the local log accounts for. */
const READ_FRACTIONS: Record<ImportMode, number> = { replace: 0, merge: 0.25 };

function getInMemoryRecords(data: UserData): Omit<Snapshot, 'reviewLogs' | 'readings'> {
  return {
    cardStates: [...data.cards.values()],
    userDecks: [...data.decks.values()],
    deckCards: [...data.deckCards.values()],
    userWords: [...data.userWords.values()],
    settings: data.settings,
    studyState: data.studyState,
  };
}

/** Returns no reading if the body is lost. The repository reports that to the learner. */
function attachBody(
  { bodyKey, ...reading }: StoredReading,
  repository: Repository,
): Snapshot['readings'] {
  const body = repository.readBody(bodyKey);
  return body === undefined ? [] : [{ ...reading, body }];
}

export function readSnapshot(
  repository: Repository,
  reviewLogs: ReviewLog[] = repository.listLogChunkReaders().flatMap(readChunk => readChunk()),
): Snapshot {
  const data = repository.getUserData();
  return {
    ...getInMemoryRecords(data),
    reviewLogs,
    readings: [...data.readings.values()].flatMap(reading => attachBody(reading, repository)),
  };
}

async function readLogsWithProgress(
  repository: Repository,
  onProgress: ProgressListener,
): Promise<ReviewLog[]> {
  const readers = repository.listLogChunkReaders();
  const progress = new Progress(readers.length, onProgress);
  const chunks: ReviewLog[][] = [];
  for (const readChunk of readers) {
    chunks.push(readChunk());
    await progress.advance();
  }
  return chunks.flat();
}

function createBackupSource(state: RootState, repository: Repository, now: number): BackupSource {
  const exportReading = (stored: StoredReading): ExportedReading[] =>
    attachBody(stored, repository).map(reading => {
      const tokens = segmentText(reading.body, selectMatcher(state), reading.corrections);
      return { ...reading, tokens: tokens.map(({ text, wordId }) => ({ text, wordId })) };
    });
  return {
    ...getInMemoryRecords(state.userData),
    exportedAt: formatTimestamp(now),
    reviewLogs: repository.listLogChunkReaders(),
    readings: Array.from(state.userData.readings.values(), stored => () => exportReading(stored)),
  };
}

/** Resolves to false if the learner cancels the share sheet. */
export function exportBackup(
  onProgress: ProgressListener,
  beforeShare?: () => Promise<void>,
): Command<Promise<boolean>> {
  return async (dispatch, getState, { repository, files, clock }) => {
    const now = clock.getTime();
    const localDate = formatTimestamp(now + getUtcOffset(now) * MINUTE_MS).slice(0, 10);
    const file = await files.createExport(`zilu-backup-${localDate}.json`);
    try {
      const source = createBackupSource(getState(), repository, now);
      await writeBackup(source, text => file.append(text), onProgress);
      if ((await file.getByteLength()) > MAX_BACKUP_BYTES) {
        throw new InputError({ code: 'exportTooLarge' });
      }
    } catch (error) {
      // The unusable file would keep a full disk full.
      await files.clearCache();
      throw error;
    }
    await beforeShare?.();
    if ((await file.share()) === 'cancelled') return false;
    const device = { ...getState().userData.device, lastExportAt: formatTimestamp(now) };
    runAfterCommit('date of the export', () => dispatch(commitChanges({ device })));
    return true;
  };
}

/** Resolves to the validated contents of a picked file, or to null if the learner cancels. */
export function pickBackup(onProgress: ProgressListener): Command<Promise<Backup | null>> {
  return async (_dispatch, _getState, { files }) => {
    const file = await files.pickFile();
    if (!file) return null;
    try {
      return await readBackup(file, onProgress);
    } finally {
      await file.close();
    }
  };
}

export function importBackup(
  incoming: Snapshot,
  mode: ImportMode,
  onProgress: ProgressListener,
): Command<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    const readFraction = READ_FRACTIONS[mode];
    let snapshot = incoming;
    if (mode === 'merge') {
      const logs = await readLogsWithProgress(repository, fraction =>
        onProgress(fraction * readFraction),
      );
      snapshot = mergeSnapshots(readSnapshot(repository, logs), incoming);
    }
    const matcher = addUserWords(getState().content.dictionary, snapshot.userWords);
    const userData = await repository.replaceAll(snapshot, {
      countWords: reading => countWords(segmentText(reading.body, matcher, reading.corrections)),
      onProgress: fraction => onProgress(readFraction + fraction * (1 - readFraction)),
    });
    dispatch(userDataChanged(userData));
  };
}

export function undoImport(): Command {
  return (dispatch, _getState, { repository }) => {
    dispatch(userDataChanged(repository.undoReplace()));
  };
}

export function resetAllData(): Command<Promise<void>> {
  return async (dispatch, _getState, { repository, files, reminderScheduler }) => {
    dispatch(userDataChanged(repository.reset()));
    await Promise.all([files.clearCache(), reminderScheduler.cancel()]);
  };
}
