import { existsSync, readdirSync } from 'node:fs';
import BlobUtil from 'react-native-blob-util';

import { mediaStore } from '@/device/mediaStore';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./support/blobUtilMock').blobUtilMock,
);

const { CacheDir } = BlobUtil.fs.dirs;

describe('put', () => {
  it('concatenates chunks whose lengths are not multiples of three', async () => {
    async function* generateChunks() {
      yield Uint8Array.of(0, 255);
      yield Uint8Array.of(9, 128, 9).subarray(1, 2);
    }

    const uri = await mediaStore.put('book.pdf', generateChunks());

    expect([...(await mediaStore.get(uri))]).toEqual([0, 255, 128]);
  });

  it('replaces a longer file with the same name', async () => {
    await mediaStore.put('book.pdf', [Uint8Array.of(1, 2, 3)]);

    const uri = await mediaStore.put('book.pdf', [Uint8Array.of(4)]);

    expect([...(await mediaStore.get(uri))]).toEqual([4]);
  });

  it('returns a percent-encoded URI in the cache directory', async () => {
    const uri = await mediaStore.put('Endings #2.pdf', []);

    expect(uri).toBe(`file://${CacheDir}/exports/Endings%20%232.pdf`);
  });

  it('deletes the partial file when chunks throws', async () => {
    function* generateChunks() {
      yield Uint8Array.of(1);
      throw new Error('Layout failed');
    }

    await expect(mediaStore.put('book.pdf', generateChunks())).rejects.toThrow('Layout failed');

    expect(readdirSync(`${CacheDir}/exports`)).toHaveLength(0);
  });

  it('deletes the partial file when a write fails', async () => {
    jest.mocked(BlobUtil.fs.appendFile).mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(mediaStore.put('book.pdf', [Uint8Array.of(1)])).rejects.toThrow('ENOSPC');

    expect(readdirSync(`${CacheDir}/exports`)).toHaveLength(0);
  });
});

describe('get', () => {
  it('decodes a percent-encoded URI', async () => {
    const uri = await mediaStore.put('100% żal.json', [Uint8Array.of(7)]);

    expect([...(await mediaStore.get(uri))]).toEqual([7]);
  });

  it('rejects a URI with another scheme', async () => {
    await expect(mediaStore.get('content://documents/1')).rejects.toThrow(
      'uri must start with file://',
    );
  });
});

describe('remove', () => {
  it('deletes the file', async () => {
    const uri = await mediaStore.put('Book of Endings.pdf', []);

    await mediaStore.remove(uri);

    expect(readdirSync(`${CacheDir}/exports`)).toHaveLength(0);
  });

  it('resolves for a missing file', async () => {
    await expect(mediaStore.remove(`file://${CacheDir}/missing.jpg`)).resolves.toBeUndefined();
  });
});

describe('clear', () => {
  it.each(['exports/book.pdf', 'photos/page.jpg', 'DocumentPicker/backup.json'])(
    'deletes %s',
    async (relativePath) => {
      await BlobUtil.fs.writeFile(`${CacheDir}/${relativePath}`, 'text', 'utf8');

      await mediaStore.clear();

      expect(existsSync(`${CacheDir}/${relativePath}`)).toBe(false);
    },
  );

  it('keeps cached covers', async () => {
    const coverPath = `${CacheDir}/image_manager_disk_cache/cover`;
    await BlobUtil.fs.writeFile(coverPath, 'image', 'utf8');

    await mediaStore.clear();

    expect(existsSync(coverPath)).toBe(true);
  });
});
