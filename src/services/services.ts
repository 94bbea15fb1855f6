import type { Authentication } from './authentication';
import type { BillingService } from './billing';
import type { Camera } from './camera';
import type { DatePicker } from './datePicker';
import type { FilePicker, MediaStore, ShareSheet } from './files';
import type { KeyValueStorage } from './keyValueStorage';
import type { Notifications } from './notifications';
import type { OpenLibraryClient } from './openLibrary';
import type { PdfFonts } from './pdfFonts';
import type { ScreenReader } from './screenReader';
import type { SoftKeyboard } from './softKeyboard';
import type { SqlConnection } from './sqlConnection';
import type { Connectivity, CoverCache, Haptics, SystemInterface } from './system';
import type { TextRecognizer } from './textRecognizer';

/** Everything that the app needs from the device and the network. An entry point provides it. */
export interface Services {
  authentication: Authentication;
  billing: BillingService;
  camera: Camera;
  connectivity: Connectivity;
  coverCache: CoverCache;
  createUuid: () => string;
  datePicker: DatePicker;
  filePicker: FilePicker;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  loadPdfFonts: () => Promise<PdfFonts>;
  mediaStore: MediaStore;
  notifications: Notifications;
  openLibrary: OpenLibraryClient;
  openSqlConnection: () => Promise<SqlConnection>;
  screenReader: ScreenReader;
  shareSheet: ShareSheet;
  softKeyboard: SoftKeyboard;
  systemInterface: SystemInterface;
  textRecognizer: TextRecognizer;
}
