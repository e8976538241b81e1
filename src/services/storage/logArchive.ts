// The review log. A new log lives in its journal entry; compaction moves it into a numbered chunk.
// Chunks are read only for an export, a merge or a repair.
import { splitIntoChunks } from '../../lib/collections';
import type { ReviewLog } from '../../lib/records';
import type { DamageListener } from './damage';
import type { MirroredStore } from './mirroredStore';
import type { ChangeSet } from './userData';

export const LOGS_PER_CHUNK = 1000;

/** Stored in the journal's head, so a chunk counts only once its checkpoint has been written. */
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

  /** Includes damaged and uncommitted chunks. */
  hasStoredChunks(): boolean {
    return this.store.listNumericKeys().length > 0;
  }

  /** Adopts the state of a head that is stored. */
  setCommittedState(state: LogArchiveState): void {
    this.state = state;
    this.pendingLogs.clear();
  }

  /** Adopts every readable chunk, after the head was lost. `recountLogs` must follow. */
  recoverChunks(): void {
    const indexes = this.store.listNumericKeys().reverse();
    const lastIndex = indexes.find(index => this.readChunk(index).length > 0) ?? -1;
    this.setCommittedState({ chunkCount: lastIndex + 1, logCount: 0, removedIds: [] });
  }

  /** Reads every chunk, reports missing logs, and makes the state agree with the remaining ones. */
  recountLogs(): void {
    const { chunkCount } = this.state;
    const previouslyRemovedIds = new Set(this.state.removedIds);
    const state: LogArchiveState = { chunkCount, logCount: 0, removedIds: [] };
    for (let index = 0; index < chunkCount; index++) {
      for (const { id } of this.readChunk(index)) {
        state.logCount++;
        if (previouslyRemovedIds.has(id)) state.removedIds.push(id);
        // A recovered chunk can hold logs whose journal entries were not removed yet.
        this.pendingLogs.delete(id);
      }
    }
    if (state.logCount < this.state.logCount) this.onDamage('logs');
    this.state = state;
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

  /**
   * Returns one reader per chunk, so that the caller never holds the whole log. Call each once, in
   * order: the last one calls `onLogsMissing` if the chunks held fewer logs than were archived.
   */
  listChunkReaders(onLogsMissing: () => void): (() => ReviewLog[])[] {
    const pendingLogs = [...this.pendingLogs.values()];
    const removedIds = new Set(this.state.removedIds);
    let unreadCount = this.state.logCount;
    const readers = Array.from({ length: this.state.chunkCount }, (_, index) => () => {
      const chunk = this.readChunk(index);
      unreadCount -= chunk.length;
      return chunk.filter(log => !removedIds.has(log.id));
    });
    const readPendingLogs = (): ReviewLog[] => {
      if (unreadCount > 0) onLogsMissing();
      return pendingLogs;
    };
    return [...readers, readPendingLogs];
  }

  private readChunk(index: number): ReviewLog[] {
    return this.store.read<ReviewLog[]>(String(index)) ?? [];
  }
}
