import { showToast } from '@/components/Toast';
import type { Database } from '@/database/database';
import { openDatabase } from '@/database/openDatabase';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { Services } from '@/services/services';
import { type AccountStore, loadAccountStore } from '@/state/accountState';
import { loadSettingsStore, type SettingsStore } from '@/state/settings';

export interface StoredData {
  database: Database;
  settingsStore: SettingsStore;
  accountStore: AccountStore;
}

export async function loadStoredData({
  keyValueStorage,
  openSqlConnection,
}: Services): Promise<StoredData> {
  const storage: KeyValueStorage = {
    ...keyValueStorage,
    setItem: (key, value) =>
      keyValueStorage.setItem(key, value).catch(() => showToast("Couldn't save your settings")),
  };
  const [database, settingsStore, accountStore] = await Promise.all([
    openSqlConnection().then(openDatabase),
    loadSettingsStore(storage),
    loadAccountStore(storage),
  ]);
  return { database, settingsStore, accountStore };
}
