// A backup reads the same wherever its chunks end.
import fc from 'fast-check';

import { readBackup } from '../../src/lib/backup/readBackup';
import { RecordSplitter } from '../../src/lib/backup/recordSplitter';
import { BYTES_PER_MEGABYTE, MAX_TEXT_LENGTH } from '../../src/lib/limits';
import { ignoreProgress } from '../storage/scenario';
import { createDocument, createReading, serializeWithValue } from './records';
import { findProblem, readText } from './transfer';

/** Splits `text` in chunks of `chunkLength`, and puts the records back into the outline. */
function splitAndJoin(text: string, chunkLength: number) {
  const recordsByList = new Map<string, unknown[]>();
  const splitter = new RecordSplitter((listName, record) =>
    recordsByList.set(listName, [...(recordsByList.get(listName) ?? []), record]),
  );
  for (let start = 0; start < text.length; start += chunkLength) {
    splitter.push(text.slice(start, start + chunkLength));
  }
  return { ...(splitter.parseOutline() as object), ...Object.fromEntries(recordsByList) };
}

test('RecordSplitter gives the same document for every chunk length', () => {
  const text = JSON.stringify(createDocument());
  for (let chunkLength = 1; chunkLength <= text.length; chunkLength++) {
    expect(splitAndJoin(text, chunkLength)).toEqual(createDocument());
  }
});

test('RecordSplitter agrees with JSON.parse on generated records', () => {
  const syntaxText = fc.string({ unit: fc.constantFrom(...'"\\{}[],: \n茶𠮷') });
  const record = fc.dictionary(syntaxText, fc.oneof(syntaxText, fc.jsonValue({ maxDepth: 3 })));
  const document = fc.record({ first: fc.array(record), other: record, last: fc.array(record) });
  fc.assert(
    fc.property(document, fc.nat(2), fc.integer({ min: 1, max: 50 }), (value, indent, length) => {
      const text = JSON.stringify(value, null, indent);
      expect(splitAndJoin(text, length)).toEqual(JSON.parse(text));
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a chunk may end at each byte of a character, an escape or a string', async () => {
  const body = 'é茶𠮷"\\\n\ufeff}';
  const text = serializeWithValue('readings[0].body', body);
  const bodyOffset = Buffer.from(text).indexOf(JSON.stringify(body));
  for (let byteIndex = 0; byteIndex <= Buffer.byteLength(JSON.stringify(body)); byteIndex++) {
    const padding = ' '.repeat(BYTES_PER_MEGABYTE - bodyOffset - byteIndex);
    const { snapshot } = await readText(text.replace('{', `{${padding}`));
    expect(snapshot.readings[0].body).toBe(body);
  }
});

test('the longest record, escaped and indented, spans several chunks', async () => {
  const reading = createReading({ body: '𠮷'.repeat(MAX_TEXT_LENGTH) });
  const tokens = Array(MAX_TEXT_LENGTH).fill({ text: '𠮷', wordId: '𠮷:ji2' });
  const text = JSON.stringify(createDocument({ readings: [{ ...reading, tokens }] }), null, 4);
  const { snapshot } = await readText(text.replace(/𠮷/g, '\\ud842\\udfb7'));
  expect(snapshot.readings).toEqual([reading]);
});

test('a file is read one megabyte at a time', async () => {
  const bytes = Buffer.from(JSON.stringify(createDocument()).padEnd(3 * BYTES_PER_MEGABYTE));
  const readBytes = jest.fn(async (offset, length) => bytes.subarray(offset, offset + length));
  await readBackup({ byteLength: bytes.length, readBytes }, ignoreProgress);
  expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBe(BYTES_PER_MEGABYTE);
});

test('a record that does not end within 32 MB is refused as damaged', async () => {
  const text = `{"readings":[{${' '.repeat(33 * BYTES_PER_MEGABYTE)}`;
  expect(await findProblem(readText(text))).toEqual({ code: 'backupDamaged' });
});
