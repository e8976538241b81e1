// Merges a backup into the local data. Merging the same backup again changes nothing.
import { mergeNotes } from '../cards';
import { getDeckCardKey } from '../decks';
import type { CardState, Snapshot, UserDeck } from '../records';
import { renameClashingDecks } from './completeSnapshot';

/** An absent timestamp is older than any other. */
function isLater(first: string | undefined, second: string | undefined): boolean {
  return first !== undefined && (second === undefined || Date.parse(first) > Date.parse(second));
}

/** Returns the local records in their order, followed by those that only `incoming` has. */
function mergeRecords<Record>(
  local: readonly Record[],
  incoming: readonly Record[],
  getKey: (record: Record) => string,
  resolveConflict: (localRecord: Record, incomingRecord: Record) => Record,
): Record[] {
  const recordsByKey = new Map(local.map(record => [getKey(record), record]));
  for (const record of incoming) {
    const localRecord = recordsByKey.get(getKey(record));
    recordsByKey.set(getKey(record), localRecord ? resolveConflict(localRecord, record) : record);
  }
  return [...recordsByKey.values()];
}

function mergeNewest<Record extends { id: string; createdAt?: string; updatedAt?: string }>(
  local: readonly Record[],
  incoming: readonly Record[],
): Record[] {
  const getTimestamp = (record: Record): string | undefined => record.updatedAt ?? record.createdAt;
  return mergeRecords(
    local,
    incoming,
    record => record.id,
    (localRecord, incomingRecord) =>
      isLater(getTimestamp(incomingRecord), getTimestamp(localRecord))
        ? incomingRecord
        : localRecord,
  );
}

/** Returns the card whose flag changed later. Without a later one, a set flag wins. */
function chooseFlagSource(
  local: CardState,
  incoming: CardState,
  flag: 'starred' | 'known',
): CardState {
  const changedAt = `${flag}ChangedAt` as const;
  if (isLater(incoming[changedAt], local[changedAt])) return incoming;
  if (isLater(local[changedAt], incoming[changedAt])) return local;
  return local[flag] ? local : incoming;
}

function mergeCard(local: CardState, incoming: CardState): CardState {
  const isIncomingScheduleNewer =
    isLater(incoming.lastReview, local.lastReview) ||
    (!isLater(local.lastReview, incoming.lastReview) && incoming.reps > local.reps);
  const { starred, starredChangedAt } = chooseFlagSource(local, incoming, 'starred');
  const { known, knownChangedAt } = chooseFlagSource(local, incoming, 'known');
  return {
    ...(isIncomingScheduleNewer ? incoming : local),
    starred,
    starredChangedAt,
    known,
    knownChangedAt,
    note: mergeNotes(local.note, incoming.note),
    sentence: local.sentence ?? incoming.sentence,
  };
}

/** The decks that the merge left unchanged keep their names; a clash renames the incoming deck. */
function mergeDecks(local: readonly UserDeck[], incoming: readonly UserDeck[]): UserDeck[] {
  const merged = mergeNewest(local, incoming);
  const localDecks = new Set(local);
  return renameClashingDecks([
    ...merged.filter(deck => localDecks.has(deck)),
    ...merged.filter(deck => !localDecks.has(deck)),
  ]);
}

/** A user deck that the learner has paused on this phone stays paused. */
function mergeStartedDeckIds(local: Snapshot, incoming: Snapshot): string[] {
  const localDeckIds = new Set(local.userDecks.map(deck => deck.id));
  const addedIds = incoming.studyState.startedDeckIds.filter(id => !localDeckIds.has(id));
  return [...new Set([...local.studyState.startedDeckIds, ...addedIds])];
}

export function mergeSnapshots(local: Snapshot, incoming: Snapshot): Snapshot {
  return {
    cardStates: mergeRecords(local.cardStates, incoming.cardStates, card => card.wordId, mergeCard),
    reviewLogs: mergeRecords(
      local.reviewLogs,
      incoming.reviewLogs,
      log => log.id,
      localLog => localLog,
    ),
    userDecks: mergeDecks(local.userDecks, incoming.userDecks),
    // United, so that a card added to a deck on either phone survives.
    deckCards: mergeRecords(
      local.deckCards,
      incoming.deckCards,
      getDeckCardKey,
      localCard => localCard,
    ),
    userWords: mergeNewest(local.userWords, incoming.userWords),
    readings: mergeNewest(local.readings, incoming.readings),
    settings: local.settings,
    studyState: { ...local.studyState, startedDeckIds: mergeStartedDeckIds(local, incoming) },
  };
}
