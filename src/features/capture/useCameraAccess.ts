import { useQuery } from '@tanstack/react-query';

import type { CameraDevice } from '@/services/camera';
import { useServices } from '@/services/servicesContext';

export type CameraAccess =
  | { status: 'pending' | 'denied' | 'missing' | 'failed' }
  | { status: 'granted'; device: CameraDevice };

/** Prompts once, then rechecks on each return to the app, since Settings can grant the permission. */
export function useCameraAccess(): { access: CameraAccess; recheckAccess: () => void } {
  const { camera } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['camera-access'],
    queryFn: async ({ client, queryKey }): Promise<CameraAccess> => {
      const hasPrompted = client.getQueryData(queryKey) !== undefined;
      const permission = await (hasPrompted ? camera.getPermission() : camera.requestPermission());
      if (permission === 'denied') return { status: 'denied' };
      const device = await camera.getBackDevice();
      return device ? { status: 'granted', device } : { status: 'missing' };
    },
    gcTime: 0,
    refetchOnWindowFocus: true,
  });

  return {
    access: data ?? { status: isError ? 'failed' : 'pending' },
    recheckAccess: () => void refetch(),
  };
}
