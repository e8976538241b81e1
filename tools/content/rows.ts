// Reads the rows of one tab-separated file, as an editor or a spreadsheet saves it.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';
import type { z } from 'zod';

import type { ProblemList, RowLocation } from './problems';

interface ParsedRow extends RowLocation {
  cells: string[];
}

/** Returns the rows that are not blank, the header first. */
function parseRows(filePath: string, problems: ProblemList): ParsedRow[] {
  const text = readFileSync(filePath, 'utf8').replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: '\t' });
  const relativePath = path.relative(process.cwd(), filePath);
  let lineNumber = 1;
  return data.flatMap((cells, rowIndex) => {
    const row = {
      location: `${relativePath}:${lineNumber}`,
      cells: cells.map(cell => cell.trim()),
    };
    const rowText = cells.join('');
    // A quoted cell can span several lines.
    lineNumber += rowText.split('\n').length;
    const message = rowText.includes('\ufffd')
      ? 'invalid UTF-8'
      : errors.find(error => error.row === rowIndex)?.message;
    if (message) problems.add(row, message);
    return rowText.trim() === '' ? [] : [row];
  });
}

function validateRow(
  { location, cells }: ParsedRow,
  columns: readonly string[],
  schema: z.ZodObject,
  problems: ProblemList,
): RowLocation[] {
  if (cells.some((cell, columnIndex) => cell !== '' && !columns[columnIndex])) {
    problems.add({ location }, 'a value is in a column without a name');
    return [];
  }
  const fields = columns.map((column, columnIndex) => [column, cells[columnIndex] ?? '']);
  const result = schema.safeParse(Object.fromEntries(fields));
  // With the spread first, V8 gives each row its own hidden class, and every field read is slow.
  if (result.success) return [{ location, ...result.data }];
  for (const issue of result.error.issues) {
    problems.add({ location }, `column ${String(issue.path[0])}: ${issue.message}`);
  }
  return [];
}

export function readRows(
  filePath: string,
  schema: z.ZodObject,
  problems: ProblemList,
): RowLocation[] {
  const [header, ...rows] = parseRows(filePath, problems);
  if (!header) return [];
  const missingColumns = Object.keys(schema.shape).filter(
    column => !header.cells.includes(column) && !schema.shape[column].safeParse(undefined).success,
  );
  if (missingColumns.length > 0) {
    problems.add(header, `missing columns: ${missingColumns.join(', ')}`);
    return [];
  }
  return rows.flatMap(row => validateRow(row, header.cells, schema, problems));
}
