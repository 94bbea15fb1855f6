import { Appearance, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { AppearancePreference, SystemInterface } from '@/services/system';

function hideSplashScreen(): Promise<void> {
  return BootSplash.hide({ fade: true });
}

function openSettings(): Promise<void> {
  return Linking.openSettings();
}

function setAppearance(preference: AppearancePreference): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}

export const systemInterface: SystemInterface = { hideSplashScreen, openSettings, setAppearance };
