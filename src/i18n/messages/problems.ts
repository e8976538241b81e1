// The message for each way in which input is refused.
import type { InputProblem } from '../../lib/inputError';
import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_BYTES,
  MAX_DECK_NAME_LENGTH,
  MAX_LIST_LINES,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_WORD_LENGTH,
} from '../../lib/limits';
import { defineMessages } from '../defineMessages';
import { english, spanish } from '../format';

type ProblemMessages = {
  [Problem in InputProblem as Problem['code']]: (problem: Problem) => string;
};

export const problems = defineMessages<ProblemMessages>(
  {
    textEmpty: () => 'The text is empty. Type or paste something first.',
    textTooLong: ({ length }) =>
      `This text has ${english.formatNumber(length)} characters and the limit is ${english.formatNumber(MAX_TEXT_LENGTH)}. Split it into parts.`,
    titleTooLong: () => `A title can have at most ${MAX_TITLE_LENGTH} characters.`,
    fileNotText: () =>
      'This is not a text file, or its encoding is damaged. Choose a plain text file, such as .txt, .csv or .srt.',
    fileTooLarge: ({ maxBytes }) =>
      `This file is larger than the limit of ${maxBytes / BYTES_PER_MEGABYTE} MB.`,
    deckNameEmpty: () => 'Give the deck a name.',
    deckNameTooLong: () => `A deck name can have at most ${MAX_DECK_NAME_LENGTH} characters.`,
    deckNameTaken: () => 'A deck with this name already exists.',
    deckEmpty: () => 'A deck needs at least one card.',
    listEmpty: () => 'The list is empty. Enter one word per line.',
    listTooLong: () =>
      `A list can have at most ${english.formatNumber(MAX_LIST_LINES)} lines. Split it into parts.`,
    wordNotHan: () => `Enter 1 to ${MAX_WORD_LENGTH} Chinese characters.`,
    pinyinInvalid: () => 'Write pinyin as lǐ míng or li3 ming2, or leave it empty.',
    glossEmpty: () => 'Enter a meaning.',
    lastGlossLanguage: () => 'At least one gloss language must stay on.',
    backupTruncated: () => 'This backup is cut short. Copy the whole file again.',
    backupDamaged: () => 'This backup is damaged: it is not valid JSON.',
    notBackup: () => 'This file is not a Zilu backup.',
    backupNotUtf8: () =>
      'This file is not a Zilu backup, or it was saved in an encoding other than UTF-8.',
    backupVersion: ({ version }) =>
      `This backup has format version ${version}, which this version of Zilu cannot read.`,
    backupInvalidValue: ({ path }) => `This backup has a missing or out-of-range value at ${path}.`,
    backupDuplicate: ({ path }) => `This backup holds the same record twice, at ${path}.`,
    exportTooLarge: () =>
      `The backup would exceed ${MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE} MB and could not be imported. Delete some long texts and export again.`,
  },
  {
    textEmpty: () => 'El texto está vacío. Escribe o pega algo primero.',
    textTooLong: ({ length }) =>
      `Este texto tiene ${spanish.formatNumber(length)} caracteres y el límite es de ${spanish.formatNumber(MAX_TEXT_LENGTH)}. Divídelo en partes.`,
    titleTooLong: () => `El título puede tener ${MAX_TITLE_LENGTH} caracteres como máximo.`,
    fileNotText: () =>
      'No es un archivo de texto o su codificación está dañada. Elige un archivo de texto simple, como .txt, .csv o .srt.',
    fileTooLarge: ({ maxBytes }) =>
      `Este archivo supera el límite de ${maxBytes / BYTES_PER_MEGABYTE} MB.`,
    deckNameEmpty: () => 'Ponle un nombre al mazo.',
    deckNameTooLong: () => `El nombre puede tener ${MAX_DECK_NAME_LENGTH} caracteres como máximo.`,
    deckNameTaken: () => 'Ya existe un mazo con este nombre.',
    deckEmpty: () => 'Un mazo necesita al menos una tarjeta.',
    listEmpty: () => 'La lista está vacía. Escribe una palabra por línea.',
    listTooLong: () =>
      `Una lista puede tener ${spanish.formatNumber(MAX_LIST_LINES)} líneas como máximo. Divídela en partes.`,
    wordNotHan: () => `Escribe de 1 a ${MAX_WORD_LENGTH} caracteres chinos.`,
    pinyinInvalid: () => 'Escribe el pinyin como lǐ míng o li3 ming2, o déjalo vacío.',
    glossEmpty: () => 'Escribe un significado.',
    lastGlossLanguage: () => 'Al menos un idioma de significados debe quedar activado.',
    backupTruncated: () => 'Esta copia está incompleta. Vuelve a copiar el archivo entero.',
    backupDamaged: () => 'Esta copia está dañada: no es un JSON válido.',
    notBackup: () => 'Este archivo no es una copia de seguridad de Zilu.',
    backupNotUtf8: () =>
      'Este archivo no es una copia de Zilu o se guardó con una codificación distinta de UTF-8.',
    backupVersion: ({ version }) =>
      `Esta copia tiene la versión de formato ${version}, que esta versión de Zilu no puede leer.`,
    backupInvalidValue: ({ path }) =>
      `Esta copia tiene un valor ausente o fuera de rango en ${path}.`,
    backupDuplicate: ({ path }) => `Esta copia tiene un registro repetido en ${path}.`,
    exportTooLarge: () =>
      `La copia superaría los ${MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE} MB y no se podría importar. Elimina algunos textos largos y vuelve a exportar.`,
  },
);
