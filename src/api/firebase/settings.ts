import { z } from 'zod';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  /** The URL to which a Cloud Function's name is appended. */
  functionsUrl: string;
}

/** The default region of Cloud Functions, which functions/ does not override. */
export const FUNCTIONS_REGION = 'us-central1';

const variableSchema = z.string().trim().min(1);
const environmentSchema = z.tuple([variableSchema, variableSchema]);

/** Returns null unless the build has both settings. */
export function readFirebaseSettings(): FirebaseSettings | null {
  // Expo inlines a variable only when it is written as process.env.EXPO_PUBLIC_NAME.
  const environment = environmentSchema.safeParse([
    process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  ]);
  if (!environment.success) return null;

  const [apiKey, projectId] = environment.data;
  const functionsUrl = `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
  return { apiKey, projectId, functionsUrl };
}
