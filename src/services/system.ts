export interface Connectivity {
  /** False only when the device is known to have no network connection. */
  isOnline: () => Promise<boolean>;
}

export interface CoverCache {
  /** Deletes the cover images from memory and disk. */
  clear: () => Promise<void>;
}

export interface Haptics {
  playSuccess: () => void;
}

export type AppearancePreference = 'system' | 'light' | 'dark';

export interface SystemInterface {
  hideSplashScreen: () => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Applies the preference to native views, such as the keyboard and the date picker. */
  setAppearance: (preference: AppearancePreference) => void;
}
