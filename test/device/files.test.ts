// Tests file picking and export against mocks of the native file system and share modules.
import assert from 'node:assert';

import type * as Service from '../../src/services/device/files';
import { loadOnPlatform, PLATFORMS, type PlatformName } from './loadOnPlatform';
import { MockFileSystem } from './mockFileSystem';

const SOURCE_URI = 'content://downloads/document/7';
/** 中文 in GB18030 and two more bytes, which is invalid as UTF-8. */
const SOURCE_BYTES = [0xd6, 0xd0, 0xce, 0xc4, 0x00, 0xff];

function createFixture(platform: PlatformName = 'android') {
  const fileSystem = new MockFileSystem();
  fileSystem.files.set(SOURCE_URI, Buffer.from(SOURCE_BYTES));
  fileSystem.pickedUris = [SOURCE_URI];
  const openShareSheet = jest.fn(async () => ({ success: true, message: '' }));
  const { deviceFiles } = loadOnPlatform<typeof Service>('files', platform, {
    ReactNativeFs: fileSystem,
    RNShare: { getConstants: () => ({}), isBase64File: async () => false, open: openShareSheet },
  });
  const listCachedFiles = () => [...fileSystem.files].filter(([path]) => path !== SOURCE_URI);
  return { files: deviceFiles, fileSystem, openShareSheet, listCachedFiles };
}

describe('pickFile', () => {
  async function pickSourceFile() {
    const fixture = createFixture();
    const file = await fixture.files.pickFile();
    assert(file);
    return { ...fixture, file };
  }

  test('resolves to null if the picker is cancelled', async () => {
    const { files, fileSystem } = createFixture();
    fileSystem.pickedUris = [];
    expect(await files.pickFile()).toBeNull();
  });

  test('reports the byte length', async () => {
    const { file } = await pickSourceFile();
    expect(file.byteLength).toBe(6);
  });

  test('reads a byte range without decoding it', async () => {
    const { file } = await pickSourceFile();
    expect([...(await file.readBytes(2, 4))]).toEqual([0xce, 0xc4, 0x00, 0xff]);
  });

  test('reads no bytes for a length of 0', async () => {
    const { file } = await pickSourceFile();
    expect(await file.readBytes(0, 0)).toHaveLength(0);
  });

  test('rejects a short read', async () => {
    const { file } = await pickSourceFile();
    await expect(file.readBytes(4, 3)).rejects.toThrow('Expected 3 bytes at offset 4, but read 2');
  });

  test('close deletes the copy and keeps the source', async () => {
    const { file, fileSystem } = await pickSourceFile();
    await file.close();
    expect([...fileSystem.files.keys()]).toEqual([SOURCE_URI]);
  });

  test('succeeds while an earlier copy still exists', async () => {
    const { files } = await pickSourceFile();
    expect(await files.pickFile()).not.toBeNull();
  });

  test('deletes the partial copy if copying fails', async () => {
    const { files, fileSystem, listCachedFiles } = createFixture();
    fileSystem.copyFile = async (_source, destination) => {
      await fileSystem.writeFile(destination, 'AAAA');
      throw new Error('ENOSPC');
    };
    await expect(files.pickFile()).rejects.toThrow('ENOSPC');
    expect(listCachedFiles()).toEqual([]);
  });
});

describe('createExport', () => {
  test('appends text as UTF-8', async () => {
    const { files, listCachedFiles } = createFixture();
    const file = await files.createExport('backup.json');
    await file.append('茶 té ');
    await file.append('𠮷');
    const [[, contents]] = listCachedFiles();
    expect(contents.toString('utf8')).toBe('茶 té 𠮷');
  });

  test('measures the export in bytes', async () => {
    const file = await createFixture().files.createExport('backup.json');
    await file.append('茶');
    expect(await file.getByteLength()).toBe(3);
  });

  test('truncates an earlier export of the same name', async () => {
    const { files } = createFixture();
    await (await files.createExport('backup.json')).append('{}');
    const file = await files.createExport('backup.json');
    expect(await file.getByteLength()).toBe(0);
  });

  test('append rejects if the write fails', async () => {
    const { files, fileSystem } = createFixture();
    const file = await files.createExport('backup.json');
    fileSystem.appendFile = () => Promise.reject(new Error('ENOSPC'));
    await expect(file.append('{}')).rejects.toThrow('ENOSPC');
  });
});

describe.each(PLATFORMS)('share on %s', platform => {
  async function createExportFixture() {
    const fixture = createFixture(platform);
    return { ...fixture, file: await fixture.files.createExport('backup.json') };
  }

  test('passes an encoded file URL in the cache directory', async () => {
    const { file, openShareSheet } = await createExportFixture();
    await file.share();
    const url = 'file:///App%20Data/Caches/transfers/backup.json';
    const expected = platform === 'ios' ? { urls: [url] } : { url };
    expect(openShareSheet).toHaveBeenCalledWith(expect.objectContaining(expected));
  });

  test('reports a completed share', async () => {
    const { file } = await createExportFixture();
    expect(await file.share()).toBe('shared');
  });

  test('reports a cancelled share', async () => {
    const { file, openShareSheet } = await createExportFixture();
    openShareSheet.mockResolvedValue({ success: false, message: 'CANCELED' });
    expect(await file.share()).toBe('cancelled');
  });

  test('rejects if the share sheet fails', async () => {
    const { file, openShareSheet } = await createExportFixture();
    openShareSheet.mockRejectedValue(new Error('activityError'));
    await expect(file.share()).rejects.toThrow('activityError');
  });

  test('keeps the file for the receiving app', async () => {
    const { file, listCachedFiles } = await createExportFixture();
    await file.share();
    expect(listCachedFiles()).toHaveLength(1);
  });
});

describe('clearCache', () => {
  test('deletes exports and copies of picked files', async () => {
    const { files, listCachedFiles } = createFixture();
    await files.createExport('backup.json');
    await files.pickFile();
    await files.clearCache();
    expect(listCachedFiles()).toEqual([]);
  });

  test('succeeds if nothing is cached', async () => {
    await expect(createFixture().files.clearCache()).resolves.toBeUndefined();
  });
});
