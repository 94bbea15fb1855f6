import { getDocumentAsync } from 'expo-document-picker';
import BlobUtil from 'react-native-blob-util';

import { filePicker } from '@/device/filePicker';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./support/blobUtilMock').blobUtilMock,
);

it('resolves to null when the picker is dismissed', async () => {
  expect(await filePicker.pickFile()).toBeNull();
});

it('requests a cached copy of a file of any type', async () => {
  await filePicker.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

it('returns the size of the copy when the provider reports none', async () => {
  const copyPath = `${BlobUtil.fs.dirs.CacheDir}/DocumentPicker/1.json`;
  const file = { uri: `file://${copyPath}` };
  await BlobUtil.fs.writeFile(copyPath, '12345', 'utf8');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ ...file, lastModified: 0 }] });

  expect(await filePicker.pickFile()).toEqual({ ...file, sizeBytes: 5 });
});
