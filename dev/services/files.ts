// Files in a browser: a file input for picking, and a download in place of the share sheet.
import type { Files, PickedFile } from '../../src/services/types';

function wrapFile(file: File): PickedFile {
  return {
    byteLength: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: async () => {},
  };
}

const exportUrls: string[] = [];

export const browserFiles: Files = {
  pickFile() {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ? wrapFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    });
  },

  async createExport(fileName) {
    const parts: Blob[] = [];
    return {
      async append(text) {
        parts.push(new Blob([text]));
      },
      getByteLength: async () => new Blob(parts).size,
      async share() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
        link.download = fileName;
        link.click();
        exportUrls.push(link.href);
        return 'shared';
      },
    };
  },

  async clearCache() {
    exportUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
};
