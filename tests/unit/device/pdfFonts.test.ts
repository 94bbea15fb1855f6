import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { loadPdfFonts } from '@/device/pdfFonts';

jest.mock('react-native-blob-util', () => ({
  fs: { asset: (path: string) => `bundle-assets://${path}`, readFile: jest.fn() },
}));

const readFile = jest.mocked(BlobUtil.fs.readFile);

it("decodes the fonts in the platform's asset directory", async () => {
  const directory = Platform.select({ ios: 'bundle-assets://', android: 'bundle-assets://fonts/' });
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
