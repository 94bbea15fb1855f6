import type { Services } from '@/services/services';

import { DEV_SERVER_HOST, DEV_SERVER_URL } from '../addresses';
import type { ConditionsStore } from '../fakes/conditions';
import { FakeCalendar } from '../fakes/FakeCalendar';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { createSwitchableClient } from '../fakes/openLibrary';
import { loadPdfFonts } from '../fakes/pdfFonts';
import { createFakeShareSheet } from '../fakes/shareSheet';
import { injectStorageFaults } from '../fakes/storageFaults';
import { createEmulatorServices } from '../firebase/clientServices';
import { createBrowserFilePicker, downloadFile } from './browserFiles';
import { openPersistentSqlConnection } from './persistentSqlConnection';
import { createSimulatedKeyboard } from './simulatedKeyboard';

const RECOGNITION_LATENCY_MS = 900;

export function createBrowserServices(conditions: ConditionsStore): Services & FakeServices {
  const fakes = createFakeServices(conditions, RECOGNITION_LATENCY_MS);
  return {
    ...fakes,
    ...createEmulatorServices({
      host: DEV_SERVER_HOST,
      createPersistence: ({ browserLocalPersistence }) => browserLocalPersistence,
      getBillingOutcome: () => {
        const { network, billing } = conditions.getState();
        return network === 'offline' ? 'timeout' : billing;
      },
    }),
    datePicker: { presentation: 'inline', Calendar: FakeCalendar },
    filePicker: createBrowserFilePicker(fakes.mediaStore),
    keyValueStorage: {
      getItem: (key) => Promise.resolve(localStorage.getItem(key)),
      setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
      removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
    },
    loadPdfFonts,
    openLibrary: createSwitchableClient(conditions, { baseUrl: `${DEV_SERVER_URL}/open-library` }),
    openSqlConnection: async () =>
      injectStorageFaults(await openPersistentSqlConnection(), conditions),
    shareSheet: createFakeShareSheet(conditions, (file) => downloadFile(fakes.mediaStore, file)),
    softKeyboard: createSimulatedKeyboard(conditions),
  };
}
