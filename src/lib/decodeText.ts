// Turns the bytes of a file into text.
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

import { InputError, type InputProblem } from './inputError';

const DETECTION_BYTES = 4096;
/** Of two encodings that chardet rates equally, the earlier is used. */
const SUPPORTED_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'GB18030', 'Big5'];

type Decode = (bytes: Uint8Array, options?: { stream: boolean }) => string;

/** The returned function throws `problem` on an unsupported encoding or an invalid byte. */
export function createTextDecoder(encoding: string | undefined, problem: InputProblem): Decode {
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
  const matches = analyse(bytes.subarray(0, DETECTION_BYTES));
  const [bestMatch] = SUPPORTED_ENCODINGS.flatMap(name =>
    matches.filter(match => match.name === name),
  ).sort((first, second) => second.confidence - first.confidence);
  const text = createTextDecoder(bestMatch?.name, { code: 'fileNotText' })(bytes);
  // Binary content that happens to be valid in the encoding decodes to control characters.
  // eslint-disable-next-line no-control-regex
  if (/[\x00-\x08]/.test(text)) throw new InputError({ code: 'fileNotText' });
  return text;
}
