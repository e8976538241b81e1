// The only access to the learner's stored data. docs/architecture.md describes the layout.
// A root record names the live generation; an import or a reset writes another and then switches.
import type { WordCounts } from '../../lib/reading/comprehension';
import type { Reading, ReviewLog, Snapshot } from '../../lib/records';
import { runAfterCommit } from './afterCommit';
import type { DamageListener } from './damage';
import { Generation } from './generation';
import type { KeyValueDatabase } from './keyValue';
import { MirroredStore } from './mirroredStore';
import type { ChangeSet, UserData } from './userData';
import { writeSnapshot, type SnapshotWriteOptions } from './writeSnapshot';

export const STORAGE_FORMAT_VERSION = 1;
/** The most journal entries that a launch should have to replay. */
export const COMPACTION_THRESHOLD = 300;
const ROOT_KEY = 'root';
/** One each for the live generation, the one that an undo restores, and one being written. */
const SLOTS = ['a', 'b', 'c'];

interface Root {
  formatVersion: number;
  liveSlot: string;
  undoSlot?: string;
}

export class NewerFormatError extends Error {}

export class Repository {
  private readonly database: KeyValueDatabase;
  private readonly rootStore: MirroredStore;
  private onDamage: DamageListener = () => {};
  private openedGeneration: Generation | undefined;
  private undoSlot: string | undefined;

  constructor(database: KeyValueDatabase) {
    this.database = database;
    this.rootStore = new MirroredStore(database, 'root', () => this.onDamage('repaired'));
  }

  /** Throws NewerFormatError, before any write, if a later version of the app stored the data. */
  open(onDamage: DamageListener): UserData {
    this.onDamage = onDamage;
    const version = this.rootStore.peek<Root>(ROOT_KEY)?.formatVersion ?? STORAGE_FORMAT_VERSION;
    if (version > STORAGE_FORMAT_VERSION) {
      throw new NewerFormatError(
        `Stored format ${version} is newer than ${STORAGE_FORMAT_VERSION}`,
      );
    }
    const root = this.rootStore.read<Root>(ROOT_KEY);
    if (!root) return this.openWithoutRoot();
    return this.adopt(this.loadGeneration(root.liveSlot), root.undoSlot);
  }

  getUserData(): UserData {
    return this.live.data;
  }

  /** Stores `changes` atomically. If it throws, neither the store nor the memory has changed. */
  commit(changes: ChangeSet): UserData {
    this.live.commit(changes);
    if (changes.remove?.readings) this.removeUnreferencedTexts();
    return this.live.data;
  }

  saveReading(reading: Reading, body: string, wordCounts: WordCounts): UserData {
    const bodyKey = this.live.texts.addBody(body);
    this.live.commit({ put: { readings: [{ ...reading, bodyKey }] } });
    this.live.texts.cacheWordCounts(bodyKey, wordCounts);
    this.removeUnreferencedTexts();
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
    return this.live.logs.listChunkReaders();
  }

  /** Its cost grows with the number of cards, so call it while the learner is not waiting. */
  compactIfNeeded(): void {
    if (this.live.journal.countUncompactedEntries() < COMPACTION_THRESHOLD) return;
    runAfterCommit('compaction', () => this.live.compact());
  }

  /** Replaces all data atomically, and keeps the previous data for undoReplace. */
  async replaceAll(snapshot: Snapshot, options: SnapshotWriteOptions): Promise<UserData> {
    const { device } = this.live.data;
    try {
      const generation = this.createEmptyGeneration();
      await writeSnapshot(generation, snapshot, { ...device, isOnboarded: true }, options);
      return this.switchTo(generation, device.isOnboarded ? this.live.slot : undefined);
    } catch (error) {
      // The usual cause is a full disk, which the partial generation would keep full.
      this.deleteUnusedGenerations();
      throw error;
    }
  }

  canUndoReplace(): boolean {
    return this.undoSlot !== undefined;
  }

  undoReplace(): UserData {
    if (this.undoSlot === undefined) throw new Error('undoReplace called without an undoSlot');
    return this.switchTo(this.loadGeneration(this.undoSlot), undefined);
  }

  /** Switches to empty data and deletes every other generation. */
  reset(): UserData {
    const generation = this.createEmptyGeneration();
    generation.compact();
    return this.switchTo(generation, undefined);
  }

  private get live(): Generation {
    if (!this.openedGeneration) throw new Error('Repository used before open');
    return this.openedGeneration;
  }

  /** Handles a first launch, or the loss of both copies of the root. */
  private openWithoutRoot(): UserData {
    const [slot, otherSlot] = SLOTS.filter(name => this.createGeneration(name).journal.hasHead());
    if (slot === undefined) return this.reset();
    // With two generations the live one is unknown. Both are kept; undoReplace reaches the other.
    this.onDamage(otherSlot === undefined ? 'repaired' : 'importOrder');
    return this.switchTo(this.loadGeneration(slot), otherSlot);
  }

  private createGeneration(slot: string): Generation {
    return new Generation(this.database, slot, damage => this.onDamage(damage));
  }

  private loadGeneration(slot: string): Generation {
    const generation = this.createGeneration(slot);
    generation.load();
    return generation;
  }

  private listFreeSlots(): string[] {
    return SLOTS.filter(slot => slot !== this.openedGeneration?.slot && slot !== this.undoSlot);
  }

  private createEmptyGeneration(): Generation {
    const generation = this.createGeneration(this.listFreeSlots()[0]);
    generation.delete();
    return generation;
  }

  /** The write of the root is the commit point of an import, an undo and a reset. */
  private switchTo(generation: Generation, undoSlot: string | undefined): UserData {
    const root: Root = {
      formatVersion: STORAGE_FORMAT_VERSION,
      liveSlot: generation.slot,
      undoSlot,
    };
    this.rootStore.write(ROOT_KEY, root);
    return this.adopt(generation, undoSlot);
  }

  private adopt(generation: Generation, undoSlot: string | undefined): UserData {
    this.openedGeneration = generation;
    this.undoSlot = undoSlot;
    this.deleteUnusedGenerations();
    return generation.data;
  }

  private deleteUnusedGenerations(): void {
    for (const slot of this.listFreeSlots()) {
      runAfterCommit(`deletion of generation ${slot}`, () => this.createGeneration(slot).delete());
    }
  }

  private removeUnreferencedTexts(): void {
    const bodyKeys = Array.from(this.live.data.readings.values(), reading => reading.bodyKey);
    this.live.texts.removeUnreferenced(new Set(bodyKeys));
  }
}
