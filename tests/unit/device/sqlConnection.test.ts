import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { openSqlConnection } from '@/device/sqlConnection';

const mockDatabase = { execute: jest.fn(), close: jest.fn() };

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn(() => mockDatabase) }));
jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./support/blobUtilMock').blobUtilMock,
);

beforeEach(() => {
  jest.clearAllMocks();
  mockDatabase.execute.mockResolvedValue({ rowsAffected: 0, rows: [{ title: 'Emma' }] });
});

it('opens the database in a dedicated directory', async () => {
  await openSqlConnection();

  expect(open).toHaveBeenCalledWith({ name: 'lastleaf.sqlite', location: 'journal' });
});

it('excludes that directory from backup at every open, on iOS only', async () => {
  const directory = `${BlobUtil.fs.dirs.LibraryDir}/journal`;
  const expectedCalls = Platform.select({ ios: [[directory], [directory]], android: [] });

  await openSqlConnection();
  await openSqlConnection();

  expect(jest.mocked(BlobUtil.ios.excludeFromBackupKey).mock.calls).toEqual(expectedCalls);
});

it('rejects when op-sqlite throws on open', async () => {
  jest.mocked(open).mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });

  await expect(openSqlConnection()).rejects.toThrow('unable to open database file');
});

it('passes parameters separately from the statement', async () => {
  const connection = await openSqlConnection();

  await connection.execute('SELECT ?, ?, ?', ["it's", 7, null]);

  expect(mockDatabase.execute).toHaveBeenCalledWith('SELECT ?, ?, ?', ["it's", 7, null]);
});

it('resolves to the rows of the result', async () => {
  const connection = await openSqlConnection();

  expect(await connection.execute('SELECT title FROM endings')).toEqual([{ title: 'Emma' }]);
});

it('closes the database', async () => {
  const connection = await openSqlConnection();

  connection.close();

  expect(mockDatabase.close).toHaveBeenCalledTimes(1);
});
