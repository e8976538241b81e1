// Exports and imports through the commands, as the screens do.
import { readBackup } from '../../src/lib/backup/readBackup';
import { InputError } from '../../src/lib/inputError';
import { exportBackup, pickBackup, type ImportMode } from '../../src/store/commands/backup';
import { ignoreProgress, importSnapshot, type TestStore } from '../storage/scenario';

export async function exportText({ dispatch, files }: TestStore) {
  await dispatch(exportBackup(ignoreProgress));
  return files.sharedTexts[files.sharedTexts.length - 1];
}

export async function importText(store: TestStore, contents: string | Buffer, mode?: ImportMode) {
  store.files.fileToPick = Buffer.from(contents);
  const backup = await store.dispatch(pickBackup(ignoreProgress));
  if (!backup) throw new Error('pickBackup returned null for a picked file');
  await importSnapshot(store, backup.snapshot, mode);
}

export function readText(contents: string | Buffer) {
  const bytes = Buffer.from(contents);
  const readBytes = async (offset: number, length: number) =>
    bytes.subarray(offset, offset + length);
  return readBackup({ byteLength: bytes.length, readBytes }, ignoreProgress);
}

/** Resolves to the problem with which `operation` is refused, or to undefined if it succeeds. */
export async function findProblem(operation: Promise<unknown>) {
  try {
    await operation;
    return undefined;
  } catch (error) {
    if (error instanceof InputError) return error.problem;
    throw error;
  }
}
