import { PRESET_FEELINGS } from '@/domain/feeling';
import { decodeBackup, encodeBackup } from '@/features/backup/backupFile';
import { describeBackupError } from '@/features/backup/describeBackupError';

import { buildEnding, createId } from '../../support/builders';

const JOURNAL = {
  feelings: PRESET_FEELINGS,
  endings: [buildEnding(), buildEnding({ closingLine: 'Zażółć\n\n  終わり。' })],
};
const BYTES = Buffer.from(encodeBackup(JOURNAL, new Date()));
const TEXT = BYTES.toString();

function reverseKeys(_, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function editBackup(edit) {
  const backup = JSON.parse(TEXT);
  edit(backup);
  return JSON.stringify(backup);
}

function getErrorMessage(content: string | Uint8Array) {
  try {
    decodeBackup(Buffer.from(content));
  } catch (error) {
    return describeBackupError(error);
  }
}

describe('decodeBackup', () => {
  it.each([
    ['a byte order mark', `\ufeff${TEXT}`],
    ['CRLF line endings', `${TEXT}\n`.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(JSON.parse(TEXT), null, '\t')],
    ['another key order', JSON.stringify(JSON.parse(TEXT), reverseKeys)],
    ['UTC offsets', TEXT.replaceAll('12:00:00.000Z', '17:30:00+05:30')],
    ['decomposed characters', TEXT.normalize('NFD')],
  ])('reads a file that was saved again with %s', (_, text) => {
    expect(decodeBackup(Buffer.from(text))).toMatchObject(JOURNAL);
  });

  it('reports a file that is truncated at any byte as incomplete', () => {
    const messages = Array.from({ length: BYTES.length - 1 }, (_, index) =>
      getErrorMessage(BYTES.subarray(0, index + 1)),
    );

    expect([...new Set(messages)]).toEqual([expect.stringContaining('incomplete')]);
  });

  it.each([
    ['no content', '', 'It is empty'],
    ['CSV', 'Title,Author\nEmma,Jane Austen', "isn't a Lastleaf backup"],
    ['other JSON', '{"books":[]}', "isn't a Lastleaf backup"],
    ['Latin-1 text', Buffer.from(TEXT, 'latin1'), 'other than UTF-8'],
    ['a newer version', editBackup((backup) => (backup.version = 2)), 'newer version'],
    ['a repeated id', editBackup(({ endings }) => (endings[1].id = endings[0].id)), 'repeated'],
    [
      'an impossible date',
      editBackup(({ endings }) => (endings[1].finishedOn = '2023-02-29')),
      'Ending 2 has a missing or invalid finish date',
    ],
    [
      'no title',
      editBackup(({ endings }) => delete endings[0].book.title),
      'Ending 1 has a missing or invalid title',
    ],
    [
      'an unknown feeling',
      editBackup(({ endings }) => (endings[0].feelingIds = [createId()])),
      'list of feelings',
    ],
  ])('names the cause for a file with %s', (_, content, expectedText) => {
    expect(getErrorMessage(content)).toContain(expectedText);
  });
});
