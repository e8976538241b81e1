// Reads the PostScript name, by which iOS finds a font, from the OpenType `name` table.

const TABLE_RECORD_OFFSET_FIELD = 8;
const NAME_HEADER_BYTES = 6;
const NAME_RECORD_BYTES = 12;
const WINDOWS_PLATFORM_ID = 3;
const POSTSCRIPT_NAME_ID = 6;

export function readPostScriptName(font: Buffer): string | undefined {
  const table = font.subarray(font.readUInt32BE(font.indexOf('name') + TABLE_RECORD_OFFSET_FIELD));
  const recordCount = table.readUInt16BE(2);
  const strings = table.subarray(table.readUInt16BE(4));
  for (let index = 0; index < recordCount; index++) {
    const record = table.subarray(NAME_HEADER_BYTES + index * NAME_RECORD_BYTES);
    const platformId = record.readUInt16BE(0);
    const nameId = record.readUInt16BE(6);
    const length = record.readUInt16BE(8);
    const offset = record.readUInt16BE(10);
    if (platformId === WINDOWS_PLATFORM_ID && nameId === POSTSCRIPT_NAME_ID) {
      return new TextDecoder('utf-16be').decode(strings.subarray(offset, offset + length));
    }
  }
  return undefined;
}
