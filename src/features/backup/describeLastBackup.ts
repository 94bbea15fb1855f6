import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

import type { Instant } from '@/lib/dates';

export function describeLastBackup(lastBackupAt: Instant | null): string {
  if (lastBackupAt === null) return 'Never backed up';
  return `Last backup ${format(lastBackupAt, isThisYear(lastBackupAt) ? 'd MMMM' : 'd MMMM yyyy')}`;
}
