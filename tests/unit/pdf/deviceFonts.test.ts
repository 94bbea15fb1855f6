import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { loadPdfFonts } from '@/device/pdfFonts';

jest.mock('react-native-blob-util', () => ({
  fs: { asset: (path: string) => `bundle-assets://${path}`, readFile: jest.fn() },
}));

const readFile = jest.mocked(ReactNativeBlobUtil.fs.readFile);

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'bundle-assets://'],
  ['android', 'bundle-assets://fonts/'],
] as const)('on %s decodes the fonts in %s', async (platform, directory) => {
  jest.replaceProperty(Platform, 'OS', platform);
  readFile.mockImplementation(async (path) => Buffer.from(path).toString('base64'));

  const { regular, italic, semiBold } = await loadPdfFonts();

  // Native Skia reads the whole ArrayBuffer of a font, regardless of byteOffset and byteLength.
  expect([regular, italic, semiBold].map(({ buffer }) => Buffer.from(buffer).toString())).toEqual([
    `${directory}Literata-Regular.ttf`,
    `${directory}Literata-Italic.ttf`,
    `${directory}Literata-SemiBold.ttf`,
  ]);
});

it('rejects when a font file is missing', async () => {
  readFile.mockRejectedValue(new Error('ENOENT'));

  await expect(loadPdfFonts()).rejects.toThrow('ENOENT');
});
