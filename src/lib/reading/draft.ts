// Turns what was typed, pasted or picked into the title and body that are saved.
import type { InputProblem } from '../inputError';
import { DEFAULT_TITLE_LENGTH, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import { countCodePoints, removeInvisibleCharacters, takeCodePoints } from '../text';
import { extractDialogue } from './subtitles';

export interface Draft {
  title: string;
  body: string;
}

/** Normalizes line breaks and reduces subtitles to their dialogue. All else stays as written. */
export function cleanBody(text: string): string {
  return extractDialogue(
    text.replace(/^\ufeff/, '').replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n'),
  );
}

export function findBodyProblem(body: string): InputProblem | undefined {
  if (removeInvisibleCharacters(body).trim() === '') return { code: 'textEmpty' };
  const length = countCodePoints(body);
  return length > MAX_TEXT_LENGTH ? { code: 'textTooLong', length } : undefined;
}

export function findTitleProblem(title: string): InputProblem | undefined {
  return countCodePoints(title.trim()) > MAX_TITLE_LENGTH ? { code: 'titleTooLong' } : undefined;
}

export function createDefaultTitle(body: string): string {
  const singleLine = removeInvisibleCharacters(body).trim().replace(/\s+/g, ' ');
  return takeCodePoints(singleLine, DEFAULT_TITLE_LENGTH).trim();
}
