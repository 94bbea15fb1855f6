import { FUNCTIONS_REGION, type FirebaseSettings } from '@/api/firebase/settings';

import firebaseConfig from '../../firebase.json';

/** The demo- prefix keeps the Firebase CLI from using any real project. */
export const PROJECT_ID = 'demo-lastleaf';
export const LOOPBACK_HOST = '127.0.0.1';
export const EMULATORS = firebaseConfig.emulators;

export function getAuthEmulatorUrl(host: string): string {
  return `http://${host}:${EMULATORS.auth.port}`;
}

export function getEmulatorSettings(host: string): FirebaseSettings {
  return {
    apiKey: 'demo-api-key',
    projectId: PROJECT_ID,
    functionsUrl: `http://${host}:${EMULATORS.functions.port}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
  };
}
