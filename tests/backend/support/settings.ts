export const CALLER_CODES_PER_HOUR = 12;

export function getBackendUrl(): string {
  const backendUrl = process.env.BACKEND_URL;
  if (!backendUrl) throw new Error('BACKEND_URL is not set. Run `npm run test:backend`.');
  return backendUrl;
}
