import MlKit from '@react-native-ml-kit/text-recognition';

import { textRecognizer } from '@/device/textRecognizer';

const mockGetLocales = jest.fn().mockReturnValue([{ languageCode: 'en' }]);

jest.mock('expo-localization', () => ({ getLocales: () => mockGetLocales() }));

const PHOTO_URI = 'file:///cache/photos/page.jpg';
const recognition = { text: '', blocks: [] };
const recognize = jest.spyOn(MlKit, 'recognize').mockResolvedValue(recognition);

it.each([
  ['Latin', 'en'],
  ['Latin', 'ru'],
  ['Latin', null],
  ['Chinese', 'zh'],
  ['Japanese', 'ja'],
  ['Korean', 'ko'],
  ['Devanagari', 'hi'],
])('selects the %s model when languageCode is %s', async (expectedScript, languageCode) => {
  mockGetLocales.mockReturnValueOnce([{ languageCode }]);

  await textRecognizer.recognizeText(PHOTO_URI);

  expect(recognize).toHaveBeenLastCalledWith(PHOTO_URI, expectedScript);
});

it("resolves to ML Kit's result", async () => {
  expect(await textRecognizer.recognizeText(PHOTO_URI)).toBe(recognition);
});

it('rejects when recognition fails', async () => {
  recognize.mockRejectedValueOnce(new Error('Text recognition failed'));

  await expect(textRecognizer.recognizeText(PHOTO_URI)).rejects.toThrow('Text recognition failed');
});
