import { z } from 'zod';

import type { FirebaseServices, FirebaseServicesOptions } from '@/api/firebase/services';
import { createOpenLibraryClient, OPEN_LIBRARY_URL } from '@/api/openLibrary/client';
import type { Services } from '@/services/services';

import { version } from '../../package.json';
import { createDeviceServices } from './deviceServices';

type AccountServicesFactory = (
  createPersistence: FirebaseServicesOptions['createPersistence'],
) => FirebaseServices;

/** Open Library asks each client for its name and a contact address. */
function buildUserAgent(): string {
  const contactEmail = z.string().trim().optional().parse(process.env.EXPO_PUBLIC_CONTACT_EMAIL);
  return contactEmail ? `Lastleaf/${version} (${contactEmail})` : `Lastleaf/${version}`;
}

/** Creates the services of a phone build. Release and debug differ only in sign-in and billing. */
export function createPhoneServices(createAccountServices: AccountServicesFactory): Services {
  const deviceServices = createDeviceServices();
  const accountServices = createAccountServices((authModule) =>
    authModule.getReactNativePersistence(deviceServices.keyValueStorage),
  );
  const openLibrary = createOpenLibraryClient({
    baseUrl: OPEN_LIBRARY_URL,
    headers: { 'User-Agent': buildUserAgent() },
  });
  return { ...deviceServices, ...accountServices, openLibrary };
}
