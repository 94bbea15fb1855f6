import { Platform } from 'react-native';
import { createStore } from 'zustand';

import { createDatabase } from '@/database/database';
import { listDrafts } from '@/database/drafts';
import { exportJournal } from '@/database/journal';
import type { Entitlement } from '@/domain/entitlement';
import type { Journal } from '@/domain/journal';

import { createFakeBillingService, createMemoryEntitlementStore } from '../../../dev/fakes/billing';
import { type Conditions, conditionsSchema } from '../../../dev/fakes/conditions';
import { FakeCalendar } from '../../../dev/fakes/FakeCalendar';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { createSwitchableClient } from '../../../dev/fakes/openLibrary';
import { createFakeShareSheet } from '../../../dev/fakes/shareSheet';
import { injectStorageFaults } from '../../../dev/fakes/storageFaults';
import { createConnection, createTestDatabase } from '../../support/database';
import { loadPdfFonts } from '../../support/loadPdfFonts';
import { catalogueServer } from './catalogueServer';
import { createFakeAuthentication } from './fakeAuthentication';

export interface TestPhoneOptions extends Partial<Journal> {
  conditions?: Partial<Conditions>;
  /** The server's record for the signed-in account. */
  entitlement?: Entitlement;
  storedItems?: Record<string, string>;
  databaseFile?: Uint8Array;
  lookupTimeoutMs?: number;
}

/** A phone's services and storage, which outlive a launch of the app. */
export async function createTestPhone(options: TestPhoneOptions = {}) {
  const conditions = createStore(() =>
    conditionsSchema.parse({ barcode: 'none', ...options.conditions }),
  );
  const fakes = createFakeServices(conditions);
  const storedItems = new Map(Object.entries(options.storedItems ?? {}));
  const sharedFiles: Uint8Array[] = [];
  const keyboardVisibility = createStore(() => false);
  let connection =
    options.endings || options.feelings
      ? (await createTestDatabase(options)).connection
      : await createConnection(options.databaseFile);

  const services = {
    ...fakes,
    authentication: createFakeAuthentication(),
    billing: createFakeBillingService({
      getOutcome: () => conditions.getState().billing,
      entitlementStore: createMemoryEntitlementStore(options.entitlement),
      timeoutMs: 0,
    }),
    datePicker:
      Platform.OS === 'ios'
        ? { presentation: 'inline', Calendar: FakeCalendar }
        : { presentation: 'dialog', pickDate: jest.fn() },
    filePicker: { pickFile: jest.fn(async () => null) },
    keyValueStorage: {
      getItem: async (key: string) => storedItems.get(key) ?? null,
      setItem: async (key: string, value: string) => void storedItems.set(key, value),
      removeItem: async (key: string) => void storedItems.delete(key),
    },
    loadPdfFonts: () => loadPdfFonts([]),
    openLibrary: createSwitchableClient(conditions, {
      baseUrl: catalogueServer.url,
      timeoutMs: options.lookupTimeoutMs,
    }),
    // Closing a sql.js connection discards its file, whereas a phone keeps it.
    openSqlConnection: async () => ({
      ...injectStorageFaults(connection, conditions),
      close: () => {},
    }),
    shareSheet: createFakeShareSheet(
      conditions,
      async ({ uri }) => void sharedFiles.push(await fakes.mediaStore.get(uri)),
    ),
    softKeyboard: {
      isVisible: keyboardVisibility.getState,
      subscribe: keyboardVisibility.subscribe,
    },
  };

  return {
    services,
    conditions,
    sharedFiles,
    keyboardVisibility,
    readDrafts: () => listDrafts(connection),
    readJournal: () => exportJournal(createDatabase(connection)),
    /** Keeps only what is in the file now, as when the process is killed. */
    dropConnection: async () => void (connection = await createConnection(connection.exportFile())),
  };
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;
