import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useServices } from '@/services/servicesContext';
import type { AppearancePreference } from '@/services/system';
import { ColorSchemeContext } from '@/theme/theme';

interface ThemeProviderProps {
  appearance: AppearancePreference;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const { systemInterface } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => systemInterface.setAppearance(appearance), [appearance, systemInterface]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ColorSchemeContext>
  );
}
