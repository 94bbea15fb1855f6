import { getDocumentAsync } from 'expo-document-picker';
import BlobUtil from 'react-native-blob-util';

import type { FilePicker, PickedFile } from '@/services/files';

import { toFilePath } from './fileSystem';

async function pickFile(): Promise<PickedFile | null> {
  // Document providers disagree on the MIME type of a .json file, so a filter could hide a backup.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;

  // An Android document provider can omit asset.size.
  const { size } = await BlobUtil.fs.stat(toFilePath(asset.uri));
  return { uri: asset.uri, sizeBytes: size };
}

export const filePicker: FilePicker = { pickFile };
