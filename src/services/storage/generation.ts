// One complete set of the learner's data: a journal, a log archive and the texts.
import { replayLogs } from '../../lib/scheduling/replay';
import { runAfterCommit } from './afterCommit';
import type { Damage, DamageListener } from './damage';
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
    this.stores = ['journal', 'logs', 'bodies', 'word-counts'].map(
      name => new MirroredStore(database, `${slot}-${name}`, () => onDamage('repaired')),
    );
    const [journalStore, logStore, bodyStore, wordCountStore] = this.stores;
    this.journal = new Journal(journalStore);
    this.logs = new LogArchive(logStore, onDamage);
    this.texts = new TextStore(bodyStore, wordCountStore, onDamage);
  }

  load(): void {
    const damages: Damage[] = [];
    const { entries, logArchive } = this.journal.load(damage => damages.push(damage));
    this.logs.setCommittedState(logArchive ?? this.logs.recoverState());
    entries.forEach(entry => this.applyInMemory(entry));
    if (damages.length === 0) return;
    damages.forEach(damage => this.onDamage(damage));
    this.rebuildMissingCards();
    // Compaction closes the gaps, so the same loss is not reported on every launch.
    runAfterCommit('compaction after damage', () => this.compact());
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

  /** The journal goes first, so that a partly deleted generation never looks complete. */
  delete(): void {
    this.stores.forEach(store => store.delete());
  }

  private rebuildMissingCards(): void {
    const orphanedLogs = this.logs
      .listChunkReaders()
      .flatMap(readChunk => readChunk().filter(log => !this.data.cards.get(log.wordId)));
    this.applyInMemory({ put: { cards: replayLogs(orphanedLogs, this.data.settings.retention) } });
  }
}
