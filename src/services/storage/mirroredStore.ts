// Keeps each JSON record in two stores with a checksum, and repairs either copy from the other.
import { str as computeCrc32 } from 'crc-32';

import { runAfterCommit } from './afterCommit';
import type { KeyValueDatabase, KeyValueStore } from './keyValue';

/** A stored value is "<checksum>:<revision>:<json>". */
const HEADER = /^(-?\d+):(\d+):/;
const COPY_NAMES = ['primary', 'mirror'];
/**
 * On Hermes the checksum costs seven times as much as JSON.parse. So above this length, a value on
 * which the two separate files agree is taken to be intact.
 */
const MAX_ALWAYS_VERIFIED_LENGTH = 4096;

interface Envelope {
  stored: string;
  checksum: number;
  revision: number;
  json: string;
}

/** The key is part of the checksum, so that a value under a damaged key is invalid. */
function computeChecksum(key: string, revision: number, json: string): number {
  return computeCrc32(json, computeCrc32(`${key}:${revision}`));
}

function parseEnvelope(stored: string | undefined): Envelope | undefined {
  const header = stored === undefined ? null : HEADER.exec(stored);
  if (stored === undefined || !header) return undefined;
  const json = stored.slice(header[0].length);
  return { stored, checksum: Number(header[1]), revision: Number(header[2]), json };
}

function findNewestValidCopy(key: string, copies: (string | undefined)[]): Envelope | undefined {
  const [primary = '', mirror] = copies;
  if (primary.length > MAX_ALWAYS_VERIFIED_LENGTH && primary === mirror) {
    return parseEnvelope(primary);
  }
  return copies
    .flatMap(stored => parseEnvelope(stored) ?? [])
    .filter(({ checksum, revision, json }) => checksum === computeChecksum(key, revision, json))
    .sort((first, second) => second.revision - first.revision)[0];
}

function parseJson<Value>(envelope: Envelope | undefined): Value | undefined {
  try {
    return envelope && (JSON.parse(envelope.json) as Value);
  } catch {
    return undefined;
  }
}

export class MirroredStore {
  private readonly database: KeyValueDatabase;
  private readonly storeNames: string[];
  private readonly onRepair: () => void;
  private openedCopies: KeyValueStore[] | undefined;

  constructor(database: KeyValueDatabase, name: string, onRepair: () => void) {
    this.database = database;
    this.storeNames = COPY_NAMES.map(copyName => `${name}-${copyName}`);
    this.onRepair = onRepair;
  }

  /** Like `read`, but never writes. */
  peek<Value>(key: string): Value | undefined {
    return parseJson(findNewestValidCopy(key, this.readCopies(key)));
  }

  /** Returns undefined if neither copy holds a valid record. */
  read<Value>(key: string): Value | undefined {
    const storedCopies = this.readCopies(key);
    const newest = findNewestValidCopy(key, storedCopies);
    this.getCopies().forEach((copy, index) => {
      if (!newest || storedCopies[index] === newest.stored) return;
      this.runRepair(key, () => copy.set(key, newest.stored));
    });
    return parseJson(newest);
  }

  /** The write to the primary copy is the commit point. If it throws, nothing has changed. */
  write(key: string, value: unknown): void {
    const [primary, mirror] = this.getCopies();
    const revision = (findNewestValidCopy(key, this.readCopies(key))?.revision ?? 0) + 1;
    const json = JSON.stringify(value);
    const stored = `${computeChecksum(key, revision, json)}:${revision}:${json}`;
    primary.set(key, stored);
    runAfterCommit(`mirror write of ${key}`, () => mirror.set(key, stored));
  }

  /** Writes `value`, which was derived from other records, as a repair unless it is stored already. */
  restore(key: string, value: unknown): void {
    if (JSON.stringify(this.read(key)) === JSON.stringify(value)) return;
    this.runRepair(key, () => this.write(key, value));
  }

  remove(key: string): void {
    this.getCopies().forEach(copy => copy.remove(key));
  }

  listKeys(): string[] {
    return [...new Set(this.getCopies().flatMap(copy => copy.listKeys()))];
  }

  /** Returns the keys that are non-negative integers, in ascending order. */
  listNumericKeys(): number[] {
    return this.listKeys()
      .filter(key => /^\d+$/.test(key))
      .map(Number)
      .sort((first, second) => first - second);
  }

  delete(): void {
    this.openedCopies = undefined;
    this.storeNames.forEach(name => this.database.deleteStore(name));
  }

  /** A repair that fails is tried again, and only then reported, on a later read. */
  private runRepair(key: string, writeRecord: () => void): void {
    runAfterCommit(`repair of ${key}`, () => {
      writeRecord();
      this.onRepair();
    });
  }

  private readCopies(key: string): (string | undefined)[] {
    return this.getCopies().map(copy => copy.get(key));
  }

  /** Opening a store loads its whole file, so it is deferred until the first use. */
  private getCopies(): KeyValueStore[] {
    this.openedCopies ??= this.storeNames.map(name => this.database.openStore(name));
    return this.openedCopies;
  }
}
