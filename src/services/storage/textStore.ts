// The bodies of saved texts, and each one's word counts, from which lists compute comprehension
// without reading the body. Both are keyed by StoredReading.bodyKey.
import { createRandomId } from '../../lib/ids';
import type { WordCounts } from '../../lib/reading/comprehension';
import { runAfterCommit } from './afterCommit';
import type { DamageListener } from './damage';
import type { MirroredStore } from './mirroredStore';

export class TextStore {
  private readonly bodies: MirroredStore;
  private readonly wordCounts: MirroredStore;
  private readonly onDamage: DamageListener;
  /** Spares an open text the comparison with its stored counts after every scroll. */
  private lastCached: { bodyKey: string; counts: WordCounts } | undefined;

  constructor(bodies: MirroredStore, wordCounts: MirroredStore, onDamage: DamageListener) {
    this.bodies = bodies;
    this.wordCounts = wordCounts;
    this.onDamage = onDamage;
  }

  /** Returns the body's key. The body is unreachable until a committed reading refers to it. */
  addBody(body: string): string {
    const bodyKey = createRandomId();
    this.bodies.write(bodyKey, body);
    return bodyKey;
  }

  readBody(bodyKey: string): string | undefined {
    const body = this.bodies.read<string>(bodyKey);
    if (body === undefined) this.onDamage('textBody');
    return body;
  }

  /** Word counts are a cache: undefined means that they must be computed from the body. */
  readWordCounts(bodyKey: string): WordCounts | undefined {
    return this.wordCounts.read<WordCounts>(bodyKey);
  }

  cacheWordCounts(bodyKey: string, counts: WordCounts): void {
    if (this.lastCached?.bodyKey === bodyKey && this.lastCached.counts === counts) return;
    runAfterCommit('word count cache', () => {
      const isCurrent = JSON.stringify(this.readWordCounts(bodyKey)) === JSON.stringify(counts);
      if (!isCurrent) this.wordCounts.write(bodyKey, counts);
      this.lastCached = { bodyKey, counts };
    });
  }

  removeUnreferenced(referencedKeys: ReadonlySet<string>): void {
    runAfterCommit('removal of unreferenced texts', () => {
      for (const store of [this.bodies, this.wordCounts]) {
        const obsoleteKeys = store.listKeys().filter(key => !referencedKeys.has(key));
        obsoleteKeys.forEach(key => store.remove(key));
      }
    });
  }
}
