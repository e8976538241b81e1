// The ways in which the app refuses input. src/i18n/messages/problems.ts has a message for each.

export type InputProblem =
  | { code: 'textEmpty' }
  | { code: 'textTooLong'; length: number }
  | { code: 'titleTooLong' }
  | { code: 'fileNotText' }
  | { code: 'fileTooLarge'; maxBytes: number }
  | { code: 'deckNameEmpty' }
  | { code: 'deckNameTooLong' }
  | { code: 'deckNameTaken' }
  | { code: 'deckEmpty' }
  | { code: 'listEmpty' }
  | { code: 'listTooLong' }
  | { code: 'wordNotHan' }
  | { code: 'pinyinInvalid' }
  | { code: 'glossEmpty' }
  | { code: 'lastGlossLanguage' }
  | { code: 'backupTruncated' }
  | { code: 'backupDamaged' }
  | { code: 'notBackup' }
  | { code: 'backupNotUtf8' }
  | { code: 'backupDuplicate'; path: string }
  | { code: 'backupVersion'; version: string }
  | { code: 'backupInvalidValue'; path: string }
  | { code: 'exportTooLarge' };

export class InputError extends Error {
  readonly problem: InputProblem;

  constructor(problem: InputProblem) {
    super(`Input refused: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}

export function throwIfProblem(problem: InputProblem | undefined): void {
  if (problem) throw new InputError(problem);
}
