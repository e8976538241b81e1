// In-memory Files: a preset file to pick, and a record of the exports.
import type { ExportFile, Files, PickedFile } from '../../src/services/types';

export class MemoryFiles implements Files {
  /** The next file to be picked. Null cancels the pick. */
  fileToPick: Uint8Array | null = null;
  shareResult: 'shared' | 'cancelled' = 'shared';
  /** The appended pieces of each file in the export cache. */
  readonly cachedExports = new Map<string, string[]>();
  readonly sharedTexts: string[] = [];

  async pickFile(): Promise<PickedFile | null> {
    const bytes = this.fileToPick;
    if (!bytes) return null;
    return {
      byteLength: bytes.length,
      readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
      close: async () => {},
    };
  }

  async createExport(fileName: string): Promise<ExportFile> {
    const parts: string[] = [];
    this.cachedExports.set(fileName, parts);
    return {
      append: async text => {
        parts.push(text);
      },
      getByteLength: async () => parts.reduce((sum, part) => sum + Buffer.byteLength(part), 0),
      share: async () => {
        if (this.shareResult === 'shared') this.sharedTexts.push(parts.join(''));
        return this.shareResult;
      },
    };
  }

  async clearCache(): Promise<void> {
    this.cachedExports.clear();
  }
}
