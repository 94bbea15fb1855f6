import { importJournal } from '@/database/journal';
import { openDatabase } from '@/database/openDatabase';

import { createSampleJournal } from '../samples/sampleJournal';
import { openPersistentSqlConnection } from './persistentSqlConnection';

/** Imports `?sampleSize=N` endings, then removes the parameter so that a reload does not repeat it. */
export async function loadSampleShelf(): Promise<void> {
  const url = new URL(location.href);
  const sampleSize = Number(url.searchParams.get('sampleSize'));
  if (!sampleSize) return;

  const connection = await openPersistentSqlConnection();
  await importJournal(await openDatabase(connection), createSampleJournal(sampleSize), () =>
    crypto.randomUUID(),
  );
  connection.close();
  url.searchParams.delete('sampleSize');
  history.replaceState(null, '', url);
}
