// Picks, reads, writes and shares files with react-native-fs and react-native-share.
import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  pickFile as openFilePicker,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import Share from 'react-native-share';

import { createRandomId } from '../../lib/ids';
import type { ExportFile, Files, PickedFile } from '../types';

/** On Android, react-native-share can grant access only to files in the cache directory. */
const TRANSFER_DIRECTORY = `${CachesDirectoryPath}/transfers`;

async function getByteLength(path: string): Promise<number> {
  return (await stat(path)).size;
}

async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

async function readBytes(path: string, offset: number, length: number): Promise<Uint8Array> {
  // On iOS a length of 0 reads to the end of the file.
  if (length === 0) return new Uint8Array();
  const bytes = fromBase64(await read(path, length, offset, 'base64'));
  if (bytes.length !== length) {
    throw new Error(`Expected ${length} bytes at offset ${offset}, but read ${bytes.length}`);
  }
  return bytes;
}

/** The native module takes base64. The library's own conversion uses a slower Buffer polyfill. */
function appendText(path: string, text: string): Promise<void> {
  return appendFile(path, toBase64(utf8fromStringLoose(text)), 'base64');
}

/**
 * Android also reports a cancellation if the receiving app sets no result, and that app may read
 * the file later. So the file remains until clearCache, whatever the outcome.
 */
async function shareFile(path: string): Promise<'shared' | 'cancelled'> {
  const { success } = await Share.open({ url: encodeURI(`file://${path}`), failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

async function pickFile(): Promise<PickedFile | null> {
  // No MIME type filter: providers often label .json and .txt files application/octet-stream.
  const [sourceUri] = await openFilePicker();
  if (sourceUri === undefined) return null;

  // sourceUri is a content URI or a bookmark, for which stat and ranged reads are unreliable.
  const path = `${TRANSFER_DIRECTORY}/picked-${createRandomId()}`;
  await mkdir(TRANSFER_DIRECTORY);
  try {
    await copyFile(sourceUri, path);
    return {
      byteLength: await getByteLength(path),
      readBytes: (offset, length) => readBytes(path, offset, length),
      close: () => deleteIfExists(path),
    };
  } catch (error) {
    await deleteIfExists(path);
    throw error;
  }
}

async function createExport(fileName: string): Promise<ExportFile> {
  const path = `${TRANSFER_DIRECTORY}/${fileName}`;
  await mkdir(TRANSFER_DIRECTORY);
  await writeFile(path, '');
  return {
    append: text => appendText(path, text),
    getByteLength: () => getByteLength(path),
    share: () => shareFile(path),
  };
}

export const deviceFiles: Files = {
  pickFile,
  createExport,
  clearCache: () => deleteIfExists(TRANSFER_DIRECTORY),
};
