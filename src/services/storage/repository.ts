// The only access to the learner's stored data. docs/storage.md describes the layout.
// A root record names the live generation; an import or a reset writes another and then switches.
import type { WordCounts } from '../../lib/reading/comprehension';
import type { Reading, ReviewLog, Snapshot } from '../../lib/records';
import { runAfterCommit } from './afterCommit';
import type { Damage, DamageListener } from './damage';
import { Generation, SLOTS } from './generation';
import type { KeyValueDatabase } from './keyValue';
import { createRoot, RootStore, type Root } from './rootStore';
import { isEmptyUserData, type ChangeSet, type UserData } from './userData';
import { writeSnapshot, type SnapshotWriteOptions } from './writeSnapshot';

export { NewerFormatError } from './rootStore';

/** The most journal entries that a launch should have to replay. */
export const COMPACTION_THRESHOLD = 300;

export class Repository {
  private readonly database: KeyValueDatabase;
  private readonly rootStore: RootStore;
  private onDamage: DamageListener = () => {};
  private root: Root | undefined;
  private openedGeneration: Generation | undefined;
  private isReplacing = false;

  constructor(database: KeyValueDatabase) {
    this.database = database;
    this.rootStore = new RootStore(database, () => this.onDamage('repaired'));
  }

  /** Throws NewerFormatError, before any write, if a later version of the app stored the data. */
  open(onDamage: DamageListener): UserData {
    const damages = new Set<Damage>();
    this.onDamage = damage => damages.add(damage);
    const root = this.rootStore.findNewest() ?? this.inferRoot();
    const data = root ? this.openRoot(root) : this.reset();
    // Completing an interrupted first launch or reset is not a repair of the learner's data.
    if (isEmptyUserData(data)) damages.delete('repaired');
    this.onDamage = onDamage;
    damages.forEach(damage => onDamage(damage));
    return data;
  }

  getUserData(): UserData {
    return this.live.data;
  }

  /** Stores `changes` atomically. If it throws, neither the store nor the memory has changed. */
  commit(changes: ChangeSet): UserData {
    this.throwIfReplacing();
    this.live.commit(changes);
    if (changes.remove?.readings) this.live.removeUnreferencedTexts();
    return this.live.data;
  }

  saveReading(reading: Reading, body: string, wordCounts: WordCounts): UserData {
    // Corrections that were made in a body since lost can lie outside the new one.
    const corrections = reading.corrections?.filter(({ end }) => end <= body.length);
    const bodyKey = this.live.texts.addBody(body);
    try {
      this.commit({ put: { readings: [{ ...reading, corrections, bodyKey }] } });
      this.live.texts.cacheWordCounts(bodyKey, wordCounts);
    } finally {
      this.live.removeUnreferencedTexts();
    }
    return this.live.data;
  }

  readBody(bodyKey: string): string | undefined {
    return this.live.texts.readBody(bodyKey);
  }

  readWordCounts(bodyKey: string): WordCounts | undefined {
    return this.live.texts.readWordCounts(bodyKey);
  }

  cacheWordCounts(bodyKey: string, counts: WordCounts): void {
    this.live.texts.cacheWordCounts(bodyKey, counts);
  }

  countLogs(): number {
    return this.live.logs.countLogs();
  }

  listLogChunkReaders(): (() => ReviewLog[])[] {
    return this.live.listLogChunkReaders();
  }

  /** Its cost grows with the number of cards, so call it while the learner is not waiting. */
  compactIfNeeded(): void {
    if (this.live.journal.countUncompactedEntries() < COMPACTION_THRESHOLD) return;
    runAfterCommit('compaction', () => this.live.compact());
  }

  /** Replaces all data atomically, and keeps the previous data for undoReplace. */
  async replaceAll(snapshot: Snapshot, options: SnapshotWriteOptions): Promise<UserData> {
    this.throwIfReplacing();
    const { data, slot } = this.live;
    this.isReplacing = true;
    try {
      const generation = this.createEmptyGeneration();
      await writeSnapshot(generation, snapshot, { ...data.device, isOnboarded: true }, options);
      return this.switchTo(generation, isEmptyUserData(data) ? this.root?.undoSlot : slot);
    } catch (error) {
      // The usual cause is a full disk, which the partial generation would keep full.
      this.deleteUnusedGenerations();
      throw error;
    } finally {
      this.isReplacing = false;
    }
  }

  canUndoReplace(): boolean {
    return this.root?.undoSlot !== undefined;
  }

  /** If the restored data is incomplete, the replaced data is kept for another undoReplace. */
  undoReplace(): UserData {
    this.throwIfReplacing();
    const undoSlot = this.root?.undoSlot;
    if (undoSlot === undefined) throw new Error('undoReplace called without an undoSlot');
    const generation = this.createGeneration(undoSlot);
    const { isComplete } = generation.load();
    return this.switchTo(generation, isComplete ? undefined : this.live.slot);
  }

  /** Switches to empty data and deletes every other generation. */
  reset(): UserData {
    this.throwIfReplacing();
    const generation = this.createEmptyGeneration();
    generation.compact();
    return this.switchTo(generation, undefined);
  }

  private get live(): Generation {
    if (!this.openedGeneration) throw new Error('Repository used before open');
    return this.openedGeneration;
  }

  /** A commit during replaceAll would be lost, and another switch would share its slot. */
  private throwIfReplacing(): void {
    if (this.isReplacing) throw new Error('Write refused: replaceAll is in progress');
  }

  /** Handles the loss of the root and its replicas. Returns undefined on a first launch. */
  private inferRoot(): Root | undefined {
    const [slot, otherSlot] = SLOTS.filter(name => this.createGeneration(name).hasRecords());
    // With two generations the live one is unknown. Both are kept; undoReplace reaches the other.
    if (otherSlot !== undefined) this.onDamage('importOrder');
    return slot === undefined ? undefined : createRoot(undefined, slot, otherSlot);
  }

  private openRoot(root: Root): UserData {
    const generation = this.createGeneration(root.liveSlot);
    generation.load();
    this.rootStore.restore(root);
    return this.adopt(generation, root);
  }

  private createGeneration(slot: string): Generation {
    return new Generation(this.database, slot, damage => this.onDamage(damage));
  }

  private listFreeSlots(): string[] {
    return SLOTS.filter(slot => slot !== this.root?.liveSlot && slot !== this.root?.undoSlot);
  }

  private createEmptyGeneration(): Generation {
    const generation = this.createGeneration(this.listFreeSlots()[0]);
    generation.delete();
    return generation;
  }

  private switchTo(generation: Generation, undoSlot: string | undefined): UserData {
    const root = createRoot(this.root, generation.slot, undoSlot);
    this.rootStore.write(root);
    return this.adopt(generation, root);
  }

  private adopt(generation: Generation, root: Root): UserData {
    this.openedGeneration = generation;
    this.root = root;
    this.deleteUnusedGenerations();
    return generation.data;
  }

  private deleteUnusedGenerations(): void {
    for (const slot of this.listFreeSlots()) {
      runAfterCommit(`deletion of generation ${slot}`, () => this.createGeneration(slot).delete());
    }
  }
}
