// The review log. A new log lives in its journal entry; compaction moves it into a numbered chunk.
// Chunks are read only for an export, a merge or a repair.
import { splitIntoChunks } from '../../lib/collections';
import type { ReviewLog } from '../../lib/records';
import type { DamageListener } from './damage';
import type { MirroredStore } from './mirroredStore';
import type { ChangeSet } from './userData';

export const LOGS_PER_CHUNK = 1000;

/** Stored in the journal's head, so a chunk counts only once the head has been written. */
export interface LogArchiveState {
  chunkCount: number;
  logCount: number;
  /** Archived logs whose grade was undone afterwards. */
  removedIds: string[];
}

export class LogArchive {
  private readonly store: MirroredStore;
  private readonly onDamage: DamageListener;
  private readonly pendingLogs = new Map<string, ReviewLog>();
  private state: LogArchiveState = { chunkCount: 0, logCount: 0, removedIds: [] };

  constructor(store: MirroredStore, onDamage: DamageListener) {
    this.store = store;
    this.onDamage = onDamage;
  }

  /** Adopts the state of a head that is stored. */
  setCommittedState(state: LogArchiveState): void {
    this.state = state;
    this.pendingLogs.clear();
  }

  /** Derives the state from the chunks themselves, after the head was lost. */
  recoverState(): LogArchiveState {
    const state: LogArchiveState = { chunkCount: 0, logCount: 0, removedIds: [] };
    for (const index of this.store.listNumericKeys()) {
      const chunk = this.store.read<ReviewLog[]>(String(index));
      if (!chunk) continue;
      state.chunkCount = index + 1;
      state.logCount += chunk.length;
    }
    return state;
  }

  applyChanges({ addedLog, removedLogId }: ChangeSet): void {
    if (addedLog) this.pendingLogs.set(addedLog.id, addedLog);
    if (removedLogId !== undefined && !this.pendingLogs.delete(removedLogId)) {
      this.state = { ...this.state, removedIds: [...this.state.removedIds, removedLogId] };
    }
  }

  countLogs(): number {
    return this.state.logCount - this.state.removedIds.length + this.pendingLogs.size;
  }

  /** Writes `logs` after the committed chunks, and returns the state that would include them. */
  writeChunks(logs: readonly ReviewLog[] = [...this.pendingLogs.values()]): LogArchiveState {
    const { chunkCount, logCount, removedIds } = this.state;
    const chunks = splitIntoChunks(logs, LOGS_PER_CHUNK);
    chunks.forEach((chunk, index) => this.store.write(String(chunkCount + index), chunk));
    return { chunkCount: chunkCount + chunks.length, logCount: logCount + logs.length, removedIds };
  }

  /** Returns one reader per chunk, so that the caller never holds the whole log. */
  listChunkReaders(): (() => ReviewLog[])[] {
    const pendingLogs = [...this.pendingLogs.values()];
    const skippedIds = new Set([...this.state.removedIds, ...this.pendingLogs.keys()]);
    const readers = Array.from({ length: this.state.chunkCount }, (_, index) => () => {
      const chunk = this.store.read<ReviewLog[]>(String(index));
      if (!chunk) this.onDamage('logs');
      return chunk?.filter(log => !skippedIds.has(log.id)) ?? [];
    });
    return [...readers, () => pendingLogs];
  }
}
