// An append-only sequence of change sets. Each is one record, and so is stored whole or not at all.
// Compaction appends the whole state as pages and then moves the head to the first of them.
import { runAfterCommit } from './afterCommit';
import type { DamageListener } from './damage';
import type { LogArchiveState } from './logArchive';
import type { MirroredStore } from './mirroredStore';
import type { ChangeSet, Page, PageKind } from './userData';

const HEAD_KEY = 'head';
/** Holds the last sequence number, which reveals the loss of the newest entries. */
const TAIL_KEY = 'tail';

interface Head {
  firstSequence: number;
  /** What each page holds, for telling the learner what a lost page was. */
  pageKinds: PageKind[];
  logArchive: LogArchiveState;
}

export interface JournalContents {
  entries: ChangeSet[];
  /** Undefined if the head was lost. */
  logArchive: LogArchiveState | undefined;
}

export class Journal {
  private readonly store: MirroredStore;
  private lastSequence = 0;
  private lastPageSequence = 0;

  constructor(store: MirroredStore) {
    this.store = store;
  }

  /** True once a first compaction has completed. */
  hasHead(): boolean {
    return this.store.peek(HEAD_KEY) !== undefined;
  }

  countUncompactedEntries(): number {
    return this.lastSequence - this.lastPageSequence;
  }

  load(onDamage: DamageListener): JournalContents {
    const head = this.store.read<Head>(HEAD_KEY);
    const sequences = this.store.listNumericKeys();
    const firstSequence = head?.firstSequence ?? sequences[0] ?? 1;
    const pageKinds = head?.pageKinds ?? [];
    const entries = new Map<number, ChangeSet>();
    this.lastPageSequence = firstSequence + pageKinds.length - 1;
    this.lastSequence = Math.max(this.lastPageSequence, this.store.read<number>(TAIL_KEY) ?? 0);
    for (const sequence of sequences.filter(candidate => candidate >= firstSequence)) {
      const entry = this.store.read<ChangeSet>(String(sequence));
      if (!entry) continue;
      entries.set(sequence, entry);
      this.lastSequence = Math.max(this.lastSequence, sequence);
    }

    const lostPageKinds = pageKinds.filter((_, index) => !entries.has(firstSequence + index));
    const lostEntryCount = this.lastSequence - firstSequence + 1 - entries.size;
    lostPageKinds.forEach(kind => onDamage(kind));
    if (!head && entries.size === 0) onDamage('everything');
    else if (lostEntryCount > lostPageKinds.length) onDamage('recentChanges');
    else if (!head) onDamage('repaired');
    return { entries: [...entries.values()], logArchive: head?.logArchive };
  }

  append(changes: ChangeSet): void {
    this.store.write(String(this.lastSequence + 1), changes);
    this.lastSequence++;
    runAfterCommit('journal tail', () => this.store.write(TAIL_KEY, this.lastSequence));
  }

  /** Pages only repeat the current state, so an interrupted compaction changes nothing. */
  compact(pages: readonly Page[], logArchive: LogArchiveState): void {
    const firstSequence = this.lastSequence + 1;
    pages.forEach(page => this.append(page.changes));
    const head: Head = { firstSequence, pageKinds: pages.map(page => page.kind), logArchive };
    this.store.write(HEAD_KEY, head);
    this.lastPageSequence = this.lastSequence;
    runAfterCommit('removal of compacted entries', () => {
      const obsolete = this.store.listNumericKeys().filter(sequence => sequence < firstSequence);
      obsolete.forEach(sequence => this.store.remove(String(sequence)));
    });
  }
}
