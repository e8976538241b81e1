// Cuts the records out of a JSON object of lists while it arrives in chunks. A large backup does not
// fit in one string on a phone. This only finds brackets; JSON.parse does all of the parsing.

/** Matches up to the next bracket outside a string, or up to a string that is not closed yet. */
const UP_TO_BRACKET = /[^"[\]{}]*(?:"[^"\\]*(?:\\[^][^"\\]*)*"[^"[\]{}]*){0,64}/y;
/** Many times the size of the longest text with its tokens, even when indented. */
const MAX_PENDING_LENGTH = 32 * 1024 * 1024;
const LIST_DEPTH = 2;

export type RecordListener = (listName: string, record: unknown) => void;

export class RecordSplitter {
  private readonly onRecord: RecordListener;
  /** The document so far, with "{}" in place of each record. */
  private readonly outlineParts: string[] = [];
  /** Text that is neither in the outline nor emitted as a record yet. */
  private pending = '';
  private scannedLength = 0;
  private depth = 0;
  /** The key of the top-level array being scanned. */
  private listName: string | undefined;
  private isInRecord = false;

  constructor(onRecord: RecordListener) {
    this.onRecord = onRecord;
  }

  /** Throws a SyntaxError on a record that is not valid JSON. */
  push(chunk: string): void {
    const text = this.pending + chunk;
    let consumedLength = 0;
    let index = this.scannedLength;
    for (;;) {
      UP_TO_BRACKET.lastIndex = index;
      UP_TO_BRACKET.test(text);
      const hasAdvanced = UP_TO_BRACKET.lastIndex > index;
      index = UP_TO_BRACKET.lastIndex;
      const character = text[index];
      if (character === '"' && hasAdvanced) continue;
      if (character === '"' || character === undefined) break;

      if (character === '{' || character === '[') {
        if (this.depth === 1) {
          this.listName = character === '[' ? findLastKey(text, index) : undefined;
        }
        if (this.depth === LIST_DEPTH && character === '{' && this.listName !== undefined) {
          this.outlineParts.push(text.slice(consumedLength, index).trim() + '{}');
          consumedLength = index;
          this.isInRecord = true;
        }
        this.depth++;
      } else if (--this.depth === LIST_DEPTH && this.isInRecord) {
        this.onRecord(this.listName as string, JSON.parse(text.slice(consumedLength, index + 1)));
        consumedLength = index + 1;
        this.isInRecord = false;
      }
      index++;
    }
    this.pending = text.slice(consumedLength);
    this.scannedLength = index - consumedLength;
    if (this.pending.length > MAX_PENDING_LENGTH) {
      throw new SyntaxError(`No record ends within ${MAX_PENDING_LENGTH} code units`);
    }
  }

  /** True if the text so far ends inside an object or an array. */
  isIncomplete(): boolean {
    return this.depth > 0;
  }

  /** Throws a SyntaxError if the text around the records is not valid JSON. */
  parseOutline(): unknown {
    return JSON.parse(this.outlineParts.join('') + this.pending);
  }
}

/** Returns undefined for a key that contains a quote, which names no list of a backup. */
function findLastKey(text: string, end: number): string | undefined {
  const closingQuoteIndex = text.lastIndexOf('"', end);
  const openingQuoteIndex = text.lastIndexOf('"', closingQuoteIndex - 1);
  if (text[openingQuoteIndex - 1] === '\\') return undefined;
  return JSON.parse(text.slice(openingQuoteIndex, closingQuoteIndex + 1)) as string;
}
