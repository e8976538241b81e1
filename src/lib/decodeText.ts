// Decodes a text file of unknown encoding.
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import { InputError } from './inputError';

const DETECTION_BYTES = 4096;

export function decodeText(bytes: Uint8Array): string {
  let text: string;
  try {
    const encoding = detect(bytes.subarray(0, DETECTION_BYTES)) ?? undefined;
    text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new InputError({ code: 'fileNotText' });
  }
  // A single-byte encoding decodes any file, so binary content shows only as control characters.
  // eslint-disable-next-line no-control-regex
  if (/[\x00-\x08]/.test(text)) throw new InputError({ code: 'fileNotText' });
  return text;
}
