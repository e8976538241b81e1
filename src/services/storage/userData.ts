// The learner's data as held in memory, and the change sets that are applied to it.
import { splitIntoChunks } from '../../lib/collections';
import { getDeckCardKey } from '../../lib/decks';
import {
  DEFAULT_SETTINGS,
  DEFAULT_STUDY_STATE,
  type CardState,
  type DeckCard,
  type Reading,
  type ReviewLog,
  type Settings,
  type StudyState,
  type UserDeck,
  type UserWord,
} from '../../lib/records';

export interface StoredReading extends Reading {
  /** The key of the body. An edit writes the new body under a new key. */
  bodyKey: string;
}

/** State that belongs to this installation and is not exported. */
export interface DeviceState {
  isOnboarded: boolean;
  lastExportAt?: string;
}

interface TableRecords {
  cards: CardState;
  decks: UserDeck;
  deckCards: DeckCard;
  userWords: UserWord;
  readings: StoredReading;
}
export type TableName = keyof TableRecords;

interface Preferences {
  settings: Settings;
  studyState: StudyState;
  device: DeviceState;
}

/**
 * A view of a table. Copying a table on each change would make a grade's cost grow with the number
 * of cards, so the rows are changed in place and only the view is replaced. A new view therefore
 * signals a change to selectors, but an old view is not a snapshot.
 */
export class Table<Row> {
  private readonly rows: Map<string, Row>;

  constructor(rows: Map<string, Row> = new Map()) {
    this.rows = rows;
  }

  get size(): number {
    return this.rows.size;
  }

  get(key: string): Row | undefined {
    return this.rows.get(key);
  }

  values(): Iterable<Row> {
    return this.rows.values();
  }

  /** For applyChanges only. */
  update(changeRows: (rows: Map<string, Row>) => void): Table<Row> {
    changeRows(this.rows);
    return new Table(this.rows);
  }
}

type Tables = { [Name in TableName]: Table<TableRecords[Name]> };
export type UserData = Tables & Preferences;

/** One atomic change. */
export interface ChangeSet extends Partial<Preferences> {
  put?: { [Name in TableName]?: TableRecords[Name][] };
  /** Row keys. */
  remove?: { [Name in TableName]?: string[] };
  addedLog?: ReviewLog;
  removedLogId?: string;
}

const KEY_GETTERS: { [Name in TableName]: (row: TableRecords[Name]) => string } = {
  cards: card => card.wordId,
  decks: deck => deck.id,
  deckCards: getDeckCardKey,
  userWords: word => word.id,
  readings: reading => reading.id,
};
const TABLE_NAMES = Object.keys(KEY_GETTERS) as TableName[];
const ROWS_PER_PAGE = 500;

export function createEmptyUserData(): UserData {
  return {
    cards: new Table(),
    decks: new Table(),
    deckCards: new Table(),
    userWords: new Table(),
    readings: new Table(),
    settings: DEFAULT_SETTINGS,
    studyState: DEFAULT_STUDY_STATE,
    device: { isOnboarded: false },
  };
}

/** `isOnboarded` alone does not tell, because it is also false after the settings were lost. */
export function isEmptyUserData(data: UserData): boolean {
  return !data.device.isOnboarded && TABLE_NAMES.every(name => data[name].size === 0);
}

function applyTableChanges<Name extends TableName>(
  tables: Tables,
  name: Name,
  changes: ChangeSet,
): void {
  const putRows: TableRecords[Name][] | undefined = changes.put?.[name];
  const removedKeys = changes.remove?.[name];
  if (!putRows?.length && !removedKeys?.length) return;
  tables[name] = tables[name].update(rows => {
    removedKeys?.forEach(key => rows.delete(key));
    putRows?.forEach(row => rows.set(KEY_GETTERS[name](row), row));
  }) as Tables[Name];
}

export function applyChanges(data: UserData, changes: ChangeSet): UserData {
  const next: UserData = {
    ...data,
    settings: changes.settings ?? data.settings,
    studyState: changes.studyState ?? data.studyState,
    device: changes.device ?? data.device,
  };
  TABLE_NAMES.forEach(name => applyTableChanges(next, name, changes));
  return next;
}

export type PageKind = TableName | 'settings';

export interface Page {
  kind: PageKind;
  changes: ChangeSet;
}

/** Returns change sets that rebuild `data` from nothing. */
export function createPages(data: UserData): Page[] {
  const { settings, studyState, device } = data;
  const tablePages = TABLE_NAMES.flatMap(name =>
    splitIntoChunks([...data[name].values()], ROWS_PER_PAGE).map(rows => ({
      kind: name,
      changes: { put: { [name]: rows } },
    })),
  );
  return [{ kind: 'settings', changes: { settings, studyState, device } }, ...tablePages];
}
