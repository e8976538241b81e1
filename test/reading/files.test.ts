// Picking a text file: encodings, binary content and the size limit.
import { gzipSync } from 'node:zlib';

import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';

import { MAX_TEXT_FILE_BYTES } from '../../src/lib/limits';
import { pickTextFile } from '../../src/store/commands/readings';
import { openStore } from '../support/openStore';

const CHAPTER =
  '我家附近的路口有一家小茶館。老闆是一位老奶奶，她養了兩隻貓。\n每個星期六下午，我都去那兒看書。\n';

const ENCODERS = {
  'UTF-8': (text: string) => Buffer.from(text),
  'UTF-8 with a BOM': (text: string) => Buffer.from(`\ufeff${text}`),
  'UTF-16LE': (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  'UTF-16BE': (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  GB18030: createMultibyteEncoder('gb18030'),
  Big5: createMultibyteEncoder('big5'),
};

function pickBytes(bytes: Uint8Array | null) {
  const { dispatch, files } = openStore();
  files.fileToPick = bytes;
  return dispatch(pickTextFile());
}

describe.each(Object.entries(ENCODERS))('%s', (_encoding, encodeText) => {
  test.each([
    ['a chapter', CHAPTER],
    ['a chapter with CRLF', CHAPTER.replaceAll('\n', '\r\n')],
    ['a text longer than the detection sample', `1${CHAPTER.repeat(100)}`],
    ['an empty text', ''],
  ])('%s is read', async (_description, text) => {
    expect(await pickBytes(encodeText(text))).toBe(text);
  });
});

test.each([
  ['one hanzi', '茶'],
  [
    'one hanzi in an English sentence',
    'The word for tea is 茶 and it is one of the first to learn.',
  ],
  ['hanzi after a long English preface', 'This is the preface of the book. '.repeat(200) + CHAPTER],
])('UTF-8 with %s is read', async (_description, text) => {
  expect(await pickBytes(Buffer.from(text))).toBe(text);
});

test.each([
  ['one short sentence', '我喜歡喝茶。'],
  ['one subtitle cue', '1\n00:00:01,000 --> 00:00:02,000\n<i>快走！</i>\n'],
  ['English with a few hanzi', `${'This is how to say that it is mine. '.repeat(20)}是我的`],
])('GB18030 with %s is read', async (_description, text) => {
  expect(await pickBytes(ENCODERS.GB18030(text))).toBe(text);
});

test('a short word list in GB18030 is read', async () => {
  const text = '学习\tto study\n朋友\tfriend\n明天\tmañana\n';
  expect(await pickBytes(ENCODERS.GB18030(text))).toBe(text);
});

test.each([
  ['a PNG image', Buffer.from('89504e470d0a1a0a0000000d494844520000000100000001', 'hex')],
  ['a Word document', Buffer.from('PK\x03\x04\x14\x00\x06\x00[Content_Types].xml')],
  ['a compressed text', gzipSync(CHAPTER)],
  ['a PDF', Buffer.concat([Buffer.from('%PDF-1.7\n'.padEnd(5000)), gzipSync(CHAPTER)])],
  ['zero bytes', Buffer.alloc(100)],
  ['UTF-8 that ends inside a character', Buffer.from(CHAPTER.repeat(10)).subarray(0, -2)],
])('%s is refused', async (_description, bytes) => {
  await expect(pickBytes(bytes)).rejects.toMatchObject({ problem: { code: 'fileNotText' } });
});

test('a cancelled pick gives null', async () => {
  expect(await pickBytes(null)).toBeNull();
});

test('a file of exactly 5 MB is read', async () => {
  expect(await pickBytes(Buffer.alloc(MAX_TEXT_FILE_BYTES, 'a'))).toHaveLength(5 * 1024 * 1024);
});

test('a larger file is refused and closed without being read', async () => {
  const { dispatch, files } = openStore();
  const file = { byteLength: MAX_TEXT_FILE_BYTES + 1, readBytes: jest.fn(), close: jest.fn() };
  files.pickFile = async () => file;
  await expect(dispatch(pickTextFile())).rejects.toMatchObject({
    problem: { code: 'fileTooLarge' },
  });
  expect(file.readBytes).not.toHaveBeenCalled();
  expect(file.close).toHaveBeenCalled();
});
