// One complete set of the learner's data: a journal, a log archive and the texts.
import type { ReviewLog } from '../../lib/records';
import { replayLogs } from '../../lib/scheduling/replay';
import { runAfterCommit } from './afterCommit';
import type { DamageListener } from './damage';
import { Journal } from './journal';
import type { KeyValueDatabase } from './keyValue';
import { LogArchive } from './logArchive';
import { MirroredStore } from './mirroredStore';
import { TextStore } from './textStore';
import {
  applyChanges,
  createEmptyUserData,
  createPages,
  type ChangeSet,
  type UserData,
} from './userData';

/** One each for the live generation, the one that an undo restores, and one being written. */
export const SLOTS = ['a', 'b', 'c'];
const STORE_KINDS = ['journal', 'logs', 'bodies', 'word-counts'] as const;

export function getStoreName(slot: string, kind: (typeof STORE_KINDS)[number]): string {
  return `${slot}-${kind}`;
}

export class Generation {
  readonly slot: string;
  readonly journal: Journal;
  readonly logs: LogArchive;
  readonly texts: TextStore;
  data: UserData = createEmptyUserData();
  private readonly stores: MirroredStore[];
  private readonly onDamage: DamageListener;

  constructor(database: KeyValueDatabase, slot: string, onDamage: DamageListener) {
    this.slot = slot;
    this.onDamage = onDamage;
    this.stores = STORE_KINDS.map(
      kind => new MirroredStore(database, getStoreName(slot, kind), () => onDamage('repaired')),
    );
    const [journalStore, logStore, bodyStore, wordCountStore] = this.stores;
    this.journal = new Journal(journalStore);
    this.logs = new LogArchive(logStore, onDamage);
    this.texts = new TextStore(bodyStore, wordCountStore, onDamage);
  }

  /** False for an unused slot, and for a first launch that stopped before its checkpoint. */
  hasRecords(): boolean {
    return this.journal.countStoredEntries() > 1 || this.logs.hasStoredChunks();
  }

  load(): { isComplete: boolean } {
    const { entries, logArchive, losses } = this.journal.load();
    if (logArchive) this.logs.setCommittedState(logArchive);
    else this.logs.recoverChunks();
    entries.forEach(entry => this.applyInMemory(entry));
    if (losses.length === 0) return { isComplete: true };
    losses.forEach(loss => this.onDamage(loss));
    this.logs.recountLogs();
    this.rebuildMissingCards();
    this.compactAfterLoss();
    return { isComplete: false };
  }

  listLogChunkReaders(): (() => ReviewLog[])[] {
    return this.logs.listChunkReaders(() => {
      this.logs.recountLogs();
      this.compactAfterLoss();
    });
  }

  commit(changes: ChangeSet): void {
    this.journal.append(changes);
    this.applyInMemory(changes);
  }

  applyInMemory(changes: ChangeSet): void {
    this.data = applyChanges(this.data, changes);
    this.logs.applyChanges(changes);
  }

  compact(): void {
    const logArchive = this.logs.writeChunks();
    this.journal.compact(createPages(this.data), logArchive);
    this.logs.setCommittedState(logArchive);
  }

  removeUnreferencedTexts(): void {
    const bodyKeys = Array.from(this.data.readings.values(), reading => reading.bodyKey);
    this.texts.removeUnreferenced(new Set(bodyKeys));
  }

  delete(): void {
    this.stores.forEach(store => store.delete());
  }

  /** Compaction closes the gaps, so the same loss is not reported again. */
  private compactAfterLoss(): void {
    runAfterCommit('compaction after a loss', () => this.compact());
  }

  private rebuildMissingCards(): void {
    const orphanedLogs = this.listLogChunkReaders().flatMap(readChunk =>
      readChunk().filter(log => !this.data.cards.get(log.wordId)),
    );
    this.applyInMemory({ put: { cards: replayLogs(orphanedLogs, this.data.settings.retention) } });
  }
}
