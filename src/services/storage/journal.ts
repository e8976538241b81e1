// An append-only sequence of change sets. Each is one record, and so is stored whole or not at all.
// Compaction appends the whole state as pages, and then a checkpoint that holds the new head.
import { runAfterCommit } from './afterCommit';
import type { Loss } from './damage';
import type { LogArchiveState } from './logArchive';
import type { MirroredStore } from './mirroredStore';
import type { ChangeSet, Page, PageKind } from './userData';

/** Repeats the head of the last checkpoint, so that either record restores the other. */
const HEAD_KEY = 'head';
/** Holds the last sequence number, which reveals the loss of the newest entries. */
const TAIL_KEY = 'tail';

interface Head {
  firstSequence: number;
  /** What each page holds, for telling the learner what a lost page was. */
  pageKinds: PageKind[];
  logArchive: LogArchiveState;
}

interface Entry extends ChangeSet {
  /** Present only in a checkpoint. */
  head?: Head;
}

interface JournalContents {
  entries: ChangeSet[];
  /** Undefined if the head was lost. */
  logArchive: LogArchiveState | undefined;
  losses: Loss[];
}

export class Journal {
  private readonly store: MirroredStore;
  private lastSequence = 0;
  private checkpointSequence = 0;

  constructor(store: MirroredStore) {
    this.store = store;
  }

  /** Includes damaged entries. */
  countStoredEntries(): number {
    return this.store.listNumericKeys().length;
  }

  countUncompactedEntries(): number {
    return this.lastSequence - this.checkpointSequence;
  }

  load(): JournalContents {
    let head = this.store.read<Head>(HEAD_KEY);
    const entries = new Map<number, Entry>();
    this.lastSequence = this.store.read<number>(TAIL_KEY) ?? 0;
    for (const sequence of this.store.listNumericKeys().reverse()) {
      if (head && sequence < head.firstSequence) break;
      const entry = this.store.read<Entry>(String(sequence));
      if (!entry) continue;
      entries.set(sequence, entry);
      this.lastSequence = Math.max(this.lastSequence, sequence);
      if (entry.head && entry.head.firstSequence > (head?.firstSequence ?? 0)) head = entry.head;
    }

    if (head) {
      this.checkpointSequence = head.firstSequence + head.pageKinds.length;
      this.lastSequence = Math.max(this.lastSequence, this.checkpointSequence);
      entries.set(this.checkpointSequence, { head });
      this.store.restore(String(this.checkpointSequence), { head });
      this.store.restore(HEAD_KEY, head);
      this.store.restore(TAIL_KEY, this.lastSequence);
    }
    return {
      entries: [...entries.values()].reverse(),
      logArchive: head?.logArchive,
      losses: this.listLosses(head, entries),
    };
  }

  append(entry: Entry): void {
    this.store.write(String(this.lastSequence + 1), entry);
    this.lastSequence++;
    runAfterCommit('journal tail', () => this.store.write(TAIL_KEY, this.lastSequence));
  }

  /** Pages only repeat the current state, so nothing changes before the checkpoint is stored. */
  compact(pages: readonly Page[], logArchive: LogArchiveState): void {
    const firstSequence = this.lastSequence + 1;
    pages.forEach(page => this.append(page.changes));
    const head: Head = { firstSequence, pageKinds: pages.map(page => page.kind), logArchive };
    this.append({ head });
    this.checkpointSequence = this.lastSequence;
    runAfterCommit('journal head', () => this.store.write(HEAD_KEY, head));
    runAfterCommit('removal of compacted entries', () => {
      const obsolete = this.store.listNumericKeys().filter(sequence => sequence < firstSequence);
      obsolete.forEach(sequence => this.store.remove(String(sequence)));
    });
  }

  private listLosses(head: Head | undefined, entries: ReadonlyMap<number, Entry>): Loss[] {
    // Without a head, the number and the kinds of the missing pages are unknown.
    if (!head) return ['everything'];
    const { firstSequence, pageKinds } = head;
    const lostPageKinds = pageKinds.filter((_, index) => !entries.has(firstSequence + index));
    const lostEntryCount = this.lastSequence - firstSequence + 1 - entries.size;
    return lostEntryCount > lostPageKinds.length
      ? [...lostPageKinds, 'recentChanges']
      : lostPageKinds;
  }
}
