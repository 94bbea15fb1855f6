import { BackupError } from './backupFile';

const PROBLEM_MESSAGES = {
  'too-large': 'It is over 50 MB, which is more than a Lastleaf backup can be.',
  empty: 'It is empty. It may not have finished downloading.',
  'not-utf-8': "It isn't a Lastleaf backup, or it was saved again in an encoding other than UTF-8.",
  truncated: 'It is incomplete or damaged, perhaps by an unfinished download or an edit.',
  foreign: "It isn't a Lastleaf backup.",
  'newer-version': 'It was made by a newer version of Lastleaf. Update the app, then try again.',
};

const FIELD_NAMES: Record<PropertyKey, string> = {
  title: 'title',
  author: 'author',
  closingLine: 'closing line',
  finishedOn: 'finish date',
  savedAt: 'saved time',
  updatedAt: 'edited time',
  feelingIds: 'list of feelings',
  label: 'name',
};

function describeInvalidContent([collection, index, ...fieldPath]: PropertyKey[]): string {
  if (collection === 'exportedAt') return 'Its backup date is missing or invalid.';
  if (typeof index !== 'number') return 'Part of it is missing or repeated.';
  const item = `${collection === 'endings' ? 'Ending' : 'Feeling'} ${index + 1}`;
  const fieldName = fieldPath.map((key) => FIELD_NAMES[key]).find(Boolean);
  return fieldName ? `${item} has a missing or invalid ${fieldName}.` : `${item} is damaged.`;
}

/** Names the cause of a rejected backup file, in the reader's words. */
export function describeBackupError(error: Error): string {
  if (!(error instanceof BackupError)) return "It couldn't be opened.";
  const { problem } = error;
  return problem.code === 'invalid-content'
    ? describeInvalidContent(problem.path)
    : PROBLEM_MESSAGES[problem.code];
}
