// Commands that import, save, open, correct and delete texts.
import { decodeTextFile } from '../../lib/decodeText';
import { createRandomId } from '../../lib/ids';
import { InputError, throwIfProblem } from '../../lib/inputError';
import { MAX_TEXT_FILE_BYTES } from '../../lib/limits';
import { countWords, type WordCounts } from '../../lib/reading/comprehension';
import { addCorrection, remapCorrections } from '../../lib/reading/corrections';
import {
  cleanBody,
  createDefaultTitle,
  findBodyProblem,
  findTitleProblem,
  type Draft,
} from '../../lib/reading/draft';
import { segmentText } from '../../lib/reading/segment';
import { formatTimestamp, type Correction, type Reading } from '../../lib/records';
import { selectComprehension, selectWordsToLearn } from '../selectors/readings';
import { selectMatcher } from '../selectors/words';
import { userDataChanged } from '../slices';
import type { Command } from '../store';
import { setKnown } from './cards';
import { commitChanges } from './storage';

/** Resolves to the decoded contents of a picked file, or to null if the learner cancels. */
export function pickTextFile(): Command<Promise<string | null>> {
  return async (_dispatch, _getState, { files }) => {
    const file = await files.pickFile();
    if (!file) return null;
    try {
      if (file.byteLength > MAX_TEXT_FILE_BYTES) {
        throw new InputError({ code: 'fileTooLarge', maxBytes: MAX_TEXT_FILE_BYTES });
      }
      return file.byteLength === 0 ? '' : decodeTextFile(await file.readBytes(0, file.byteLength));
    } finally {
      await file.close();
    }
  };
}

/** Creates a text, or replaces the one with `readingId`. Returns the text's id. */
export function saveReading(draft: Draft, readingId: string = createRandomId()): Command<string> {
  return (dispatch, getState, { repository, clock }) => {
    const body = cleanBody(draft.body);
    throwIfProblem(findBodyProblem(body) ?? findTitleProblem(draft.title));
    const state = getState();
    const existing = state.userData.readings.get(readingId);
    const corrections =
      existing?.corrections &&
      remapCorrections(existing.corrections, repository.readBody(existing.bodyKey) ?? '', body);
    const wordCounts = countWords(segmentText(body, selectMatcher(state), corrections));
    const timestamp = formatTimestamp(clock.getTime());
    const reading: Reading = {
      createdAt: timestamp,
      ...existing,
      id: readingId,
      title: draft.title.trim() || createDefaultTitle(body),
      comprehension: selectComprehension(state, wordCounts) ?? 0,
      updatedAt: timestamp,
      corrections,
    };
    dispatch(userDataChanged(repository.saveReading(reading, body, wordCounts)));
    return readingId;
  };
}

/** It does nothing if the text has been deleted. */
function updateReading(readingId: string, fields: Partial<Reading>): Command {
  return (dispatch, getState) => {
    const reading = getState().userData.readings.get(readingId);
    if (reading) dispatch(commitChanges({ put: { readings: [{ ...reading, ...fields }] } }));
  };
}

export function saveReadingProgress(
  readingId: string,
  scrollOffset: number,
  wordCounts: WordCounts,
): Command {
  return (dispatch, getState, { repository, clock }) => {
    const reading = getState().userData.readings.get(readingId);
    if (!reading) return;
    repository.cacheWordCounts(reading.bodyKey, wordCounts);
    const comprehension = selectComprehension(getState(), wordCounts) ?? 0;
    const openedAt = formatTimestamp(clock.getTime());
    dispatch(updateReading(readingId, { comprehension, scrollOffset, openedAt }));
  };
}

export function correctReading(readingId: string, correction: Correction): Command {
  return (dispatch, getState, { clock }) => {
    const existing = getState().userData.readings.get(readingId)?.corrections ?? [];
    const updatedAt = formatTimestamp(clock.getTime());
    dispatch(
      updateReading(readingId, { corrections: addCorrection(existing, correction), updatedAt }),
    );
  };
}

/** Marks a text's unknown words known, and returns their ids for an undo. */
export function markRestKnown(wordCounts: WordCounts): Command<string[]> {
  return (dispatch, getState) => {
    const { counts } = selectWordsToLearn(getState(), wordCounts);
    return dispatch(
      setKnown(
        counts.map(([cardId]) => cardId),
        true,
      ),
    );
  };
}

export function deleteReading(readingId: string): Command {
  return commitChanges({ remove: { readings: [readingId] } });
}

/** Returns the cached word counts of a text. It reads the body only if the cache has been lost. */
export function loadWordCounts(readingId: string): Command<WordCounts> {
  return (_dispatch, getState, { repository }) => {
    const reading = getState().userData.readings.get(readingId);
    if (!reading) return [];
    const cachedCounts = repository.readWordCounts(reading.bodyKey);
    if (cachedCounts) return cachedCounts;
    const body = repository.readBody(reading.bodyKey) ?? '';
    const counts = countWords(segmentText(body, selectMatcher(getState()), reading.corrections));
    repository.cacheWordCounts(reading.bodyKey, counts);
    return counts;
  };
}
