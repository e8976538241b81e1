// What the storage layer reports when a record is damaged or missing.
import type { PageKind } from './userData';

/** The kind of data of which both copies were unreadable. */
export type Loss = PageKind | 'recentChanges' | 'logs' | 'textBody' | 'importOrder' | 'everything';

/** 'repaired' means that a record was restored in full. */
export type Damage = 'repaired' | Loss;

export type DamageListener = (damage: Damage) => void;
