import { useEffect } from 'react';

import { useServices } from '@/services/servicesContext';

/** Hides the native splash screen once the first screen has its content. */
export function useHideSplashScreen(hasContent: boolean): void {
  const { systemInterface } = useServices();
  useEffect(() => {
    if (hasContent) void systemInterface.hideSplashScreen();
  }, [hasContent, systemInterface]);
}
