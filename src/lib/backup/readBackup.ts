// Reads and validates a whole backup file. It changes nothing; a refusal is an InputError.
import type { z } from 'zod';

import { createTextDecoder } from '../decodeText';
import { InputError } from '../inputError';
import { BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES } from '../limits';
import { Progress, type ProgressListener } from '../progress';
import type { Snapshot } from '../records';
import { completeSnapshot } from './completeSnapshot';
import { RecordSplitter } from './recordSplitter';
import { OUTLINE_SCHEMA, RECORD_SCHEMAS, type ListName } from './schema';
import { BACKUP_VERSION } from './writeBackup';

const CHUNK_BYTES = BYTES_PER_MEGABYTE;
/** A JSON object with at least two of these keys is taken to be a backup. */
const IDENTIFYING_KEYS = ['version', 'exportedAt', 'cardStates'];

export interface ByteSource {
  byteLength: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface Backup {
  exportedAt: string;
  snapshot: Snapshot;
}

/** Returns a path such as "cardStates[3].difficulty". */
function formatIssuePath(prefix: PropertyKey[], error: z.ZodError): string {
  return [...prefix, ...error.issues[0].path]
    .map(key => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .slice(1);
}

/** Validates records as they arrive. An invalid one is reported only after the version is known. */
class RecordCollector {
  readonly lists: Pick<Snapshot, ListName> = {
    cardStates: [],
    reviewLogs: [],
    userDecks: [],
    deckCards: [],
    userWords: [],
    readings: [],
  };
  private firstInvalidPath: string | undefined;

  addRecord(key: string, record: unknown): void {
    if (this.firstInvalidPath !== undefined || !Object.hasOwn(RECORD_SCHEMAS, key)) return;
    const list: unknown[] = this.lists[key as ListName];
    const result = RECORD_SCHEMAS[key as ListName].safeParse(record);
    if (result.success) list.push(result.data);
    else this.firstInvalidPath = formatIssuePath([key, list.length], result.error);
  }

  checkRecords(outline: Record<ListName, unknown[]>): void {
    if (this.firstInvalidPath !== undefined) {
      throw new InputError({ code: 'backupInvalidValue', path: this.firstInvalidPath });
    }
    // Of a key that occurs twice, the outline has the last list and the collector has both.
    for (const [listName, records] of Object.entries(this.lists)) {
      if (records.length !== outline[listName as ListName].length) {
        throw new InputError({ code: 'backupDuplicate', path: listName });
      }
    }
  }
}

async function readOutline(
  file: ByteSource,
  collector: RecordCollector,
  onProgress: ProgressListener,
): Promise<Record<string, unknown>> {
  const splitter = new RecordSplitter((key, record) => collector.addRecord(key, record));
  const progress = new Progress(Math.ceil(file.byteLength / CHUNK_BYTES), onProgress);
  const decode = createTextDecoder('utf-8', { code: 'backupNotUtf8' });
  let firstCharacter: string | undefined;
  for (let offset = 0; offset < file.byteLength; offset += CHUNK_BYTES) {
    const bytes = await file.readBytes(offset, Math.min(CHUNK_BYTES, file.byteLength - offset));
    const text = decode(bytes, { stream: true });
    firstCharacter ??= text.trimStart()[0];
    if (firstCharacter && firstCharacter !== '{') throw new InputError({ code: 'notBackup' });
    splitter.push(text);
    await progress.advance();
  }
  if (!firstCharacter || splitter.isIncomplete()) throw new InputError({ code: 'backupTruncated' });
  // Ending the stream throws if a partial character remains.
  decode(new Uint8Array());
  return splitter.parseOutline() as Record<string, unknown>;
}

export async function readBackup(file: ByteSource, onProgress: ProgressListener): Promise<Backup> {
  if (file.byteLength > MAX_BACKUP_BYTES) {
    throw new InputError({ code: 'fileTooLarge', maxBytes: MAX_BACKUP_BYTES });
  }
  const collector = new RecordCollector();
  const outline = await readOutline(file, collector, onProgress).catch((error: unknown) => {
    throw error instanceof SyntaxError ? new InputError({ code: 'backupDamaged' }) : error;
  });

  if (IDENTIFYING_KEYS.filter(key => key in outline).length < 2) {
    throw new InputError({ code: 'notBackup' });
  }
  if (!('version' in outline)) {
    throw new InputError({ code: 'backupInvalidValue', path: 'version' });
  }
  if (outline.version !== BACKUP_VERSION) {
    const version = JSON.stringify(outline.version).slice(0, 20);
    throw new InputError({ code: 'backupVersion', version });
  }
  const result = OUTLINE_SCHEMA.safeParse(outline);
  if (!result.success) {
    throw new InputError({ code: 'backupInvalidValue', path: formatIssuePath([], result.error) });
  }
  collector.checkRecords(result.data);
  const { exportedAt, settings, studyState } = result.data;
  return { exportedAt, snapshot: completeSnapshot({ ...collector.lists, settings, studyState }) };
}
