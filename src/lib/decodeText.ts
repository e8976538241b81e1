// Turns the bytes of a file into text.
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import { InputError, type InputProblem } from './inputError';

const DETECTION_BYTES = 4096;

type Decode = (bytes: Uint8Array, options?: { stream: boolean }) => string;

/** The returned function throws `problem` on an unsupported encoding or an invalid byte. */
export function createTextDecoder(encoding: string, problem: InputProblem): Decode {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  return (bytes, options) => {
    try {
      decoder ??= new TextDecoder(encoding, { fatal: true });
      return decoder.decode(bytes, options);
    } catch {
      throw new InputError(problem);
    }
  };
}

export function decodeTextFile(bytes: Uint8Array): string {
  const encoding = detect(bytes.subarray(0, DETECTION_BYTES)) ?? 'utf-8';
  const text = createTextDecoder(encoding, { code: 'fileNotText' })(bytes);
  // A single-byte encoding decodes any file, so binary content shows only as control characters.
  // eslint-disable-next-line no-control-regex
  if (/[\x00-\x08]/.test(text)) throw new InputError({ code: 'fileNotText' });
  return text;
}
