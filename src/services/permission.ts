export type PermissionStatus = 'granted' | 'denied';

export interface PermissionSource {
  /** Reads the status without a prompt. An undetermined permission is 'denied'. */
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<PermissionStatus>;
}
