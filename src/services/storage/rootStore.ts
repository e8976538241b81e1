// The root record, which names the live generation. An outdated root would have the live generation
// deleted, so the journal of each generation that it names holds a replica of it.
import { runAfterCommit } from './afterCommit';
import { getStoreName, SLOTS } from './generation';
import type { KeyValueDatabase } from './keyValue';
import { MirroredStore } from './mirroredStore';

const STORAGE_FORMAT_VERSION = 1;
const ROOT_KEY = 'root';

export interface Root {
  formatVersion: number;
  /** Increases with each switch of the live generation, and so orders the replicas. */
  switchCount: number;
  liveSlot: string;
  undoSlot?: string;
}

export class NewerFormatError extends Error {}

export function createRoot(previous: Root | undefined, liveSlot: string, undoSlot?: string): Root {
  const switchCount = (previous?.switchCount ?? 0) + 1;
  return { formatVersion: STORAGE_FORMAT_VERSION, switchCount, liveSlot, undoSlot };
}

function checkFormatVersion(root: Root | undefined): void {
  if (root && root.formatVersion > STORAGE_FORMAT_VERSION) {
    throw new NewerFormatError(
      `Stored format ${root.formatVersion} is newer than ${STORAGE_FORMAT_VERSION}`,
    );
  }
}

export class RootStore {
  private readonly database: KeyValueDatabase;
  private readonly onRepair: () => void;
  private readonly store: MirroredStore;

  constructor(database: KeyValueDatabase, onRepair: () => void) {
    this.database = database;
    this.onRepair = onRepair;
    this.store = new MirroredStore(database, 'root', onRepair);
  }

  /** Never writes. Throws NewerFormatError if a later version of the app stored the root. */
  findNewest(): Root | undefined {
    const stored = this.store.peek<Root>(ROOT_KEY);
    checkFormatVersion(stored);
    if (stored && this.peekReplica(stored.liveSlot)?.switchCount === stored.switchCount) {
      return stored;
    }
    const [newest] = [stored, ...SLOTS.map(slot => this.peekReplica(slot))]
      .filter(root => root !== undefined)
      .sort((first, second) => second.switchCount - first.switchCount);
    checkFormatVersion(newest);
    return newest;
  }

  /** Leaves out the replica in `undoSlot`, whose journal a launch does not open. */
  restore(root: Root): void {
    this.store.restore(ROOT_KEY, root);
    this.openReplicaStore(root.liveSlot).restore(ROOT_KEY, root);
  }

  /** The commit point of an import, an undo and a reset. If it throws, nothing has changed. */
  write(root: Root): void {
    this.store.write(ROOT_KEY, root);
    for (const slot of [root.undoSlot, root.liveSlot].filter(name => name !== undefined)) {
      runAfterCommit('root replica', () => this.openReplicaStore(slot).write(ROOT_KEY, root));
    }
  }

  private peekReplica(slot: string): Root | undefined {
    return this.openReplicaStore(slot).peek<Root>(ROOT_KEY);
  }

  private openReplicaStore(slot: string): MirroredStore {
    return new MirroredStore(this.database, getStoreName(slot, 'journal'), this.onRepair);
  }
}
