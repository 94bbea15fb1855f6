import Share from 'react-native-share';

import { shareSheet } from '@/device/shareSheet';

jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true, message: 'OK' })),
}));

const file = { uri: 'file:///cache/book.pdf', mimeType: 'application/pdf' };

it('passes the file with failOnCancel disabled', async () => {
  await shareSheet.shareFile(file);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: file.uri,
    type: file.mimeType,
    failOnCancel: false,
  });
});

it('resolves to shared when a target is chosen', async () => {
  expect(await shareSheet.shareFile(file)).toBe('shared');
});

it('resolves to dismissed when the sheet is closed', async () => {
  jest
    .mocked(Share.open)
    .mockResolvedValueOnce({ success: false, dismissedAction: true, message: '' });

  expect(await shareSheet.shareFile(file)).toBe('dismissed');
});

it('rejects when the target fails', async () => {
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('activityError'));

  await expect(shareSheet.shareFile(file)).rejects.toThrow('activityError');
});
