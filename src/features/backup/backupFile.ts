import { z } from 'zod';

import { endingSchema, instantSchema } from '@/domain/ending';
import { feelingSchema } from '@/domain/feeling';
import type { Journal } from '@/domain/journal';
import { hasDuplicates } from '@/lib/arrays';

const BACKUP_FORMAT = 'lastleaf-backup';
const BACKUP_VERSION = 1;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

const backupSchema = z
  .object({
    exportedAt: instantSchema,
    feelings: z.array(feelingSchema),
    endings: z.array(endingSchema),
  })
  .superRefine(({ feelings, endings }, context) => {
    const feelingIds = new Set(feelings.map(({ id }) => id));
    if (feelingIds.size < feelings.length || hasDuplicates(endings.map(({ id }) => id))) {
      context.addIssue({ code: 'custom', message: 'ids must be unique' });
    }
    const index = endings.findIndex((ending) =>
      ending.feelingIds.some((id) => !feelingIds.has(id)),
    );
    if (index >= 0) {
      context.addIssue({
        code: 'custom',
        path: ['endings', index, 'feelingIds'],
        message: 'unknown feeling id',
      });
    }
  });

export type Backup = z.infer<typeof backupSchema>;

export type BackupProblem =
  | { code: 'too-large' | 'empty' | 'not-utf-8' | 'truncated' | 'foreign' | 'newer-version' }
  | { code: 'invalid-content'; path: PropertyKey[] };

export class BackupError extends Error {
  override name = 'BackupError';
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, options?: ErrorOptions) {
    super(`Backup file rejected with code=${problem.code}`, options);
    this.problem = problem;
  }
}

export function encodeBackup(journal: Journal, exportedAt: Date): Uint8Array {
  const backup = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, ...journal };
  return new TextEncoder().encode(JSON.stringify(backup, null, 2));
}

function decodeText(bytes: Uint8Array): string {
  try {
    // With stream, a file that ends inside a character is reported as truncated JSON.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch (cause) {
    throw new BackupError({ code: 'not-utf-8' }, { cause });
  }
}

function parseJson(text: string): unknown {
  if (text === '') throw new BackupError({ code: 'empty' });
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new BackupError({ code: text.startsWith('{') ? 'truncated' : 'foreign' }, { cause });
  }
}

/** Validates a whole backup file, and throws `BackupError` at the first problem. */
export function decodeBackup(bytes: Uint8Array): Backup {
  const json = parseJson(decodeText(bytes).trim());
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError({ code: 'foreign' });
  if (header.data.version > BACKUP_VERSION) throw new BackupError({ code: 'newer-version' });

  const { data, error } = backupSchema.safeParse(json);
  if (error)
    throw new BackupError(
      { code: 'invalid-content', path: error.issues[0]?.path ?? [] },
      { cause: error },
    );
  return data;
}
