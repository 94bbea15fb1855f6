import type { Services } from '@/services/services';

import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { coverCache } from './coverCache';
import { datePicker } from './datePicker';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { keyValueStorage } from './keyValueStorage';
import { mediaStore } from './mediaStore';
import { createNotifications } from './notifications';
import { loadPdfFonts } from './pdfFonts';
import { screenReader } from './screenReader';
import { shareSheet } from './shareSheet';
import { softKeyboard } from './softKeyboard';
import { openSqlConnection } from './sqlConnection';
import { systemInterface } from './systemInterface';
import { textRecognizer } from './textRecognizer';
import { createUuid } from './uuid';

type DeviceServices = Omit<Services, 'authentication' | 'billing' | 'openLibrary'>;

/** Call once, at launch: it configures NetInfo and registers the notification handlers. */
export function createDeviceServices(): DeviceServices {
  return {
    camera,
    connectivity: createConnectivity(),
    coverCache,
    createUuid,
    datePicker,
    filePicker,
    haptics,
    keyValueStorage,
    loadPdfFonts,
    mediaStore,
    notifications: createNotifications(),
    openSqlConnection,
    screenReader,
    shareSheet,
    softKeyboard,
    systemInterface,
    textRecognizer,
  };
}
