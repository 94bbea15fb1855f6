import { useServices } from '@/services/servicesContext';

import { showToast } from './Toast';

export function useOpenSystemSettings(): () => void {
  const { systemInterface } = useServices();
  return () =>
    void systemInterface
      .openSettings()
      .catch(() => showToast("Open your phone's Settings and choose Lastleaf"));
}
