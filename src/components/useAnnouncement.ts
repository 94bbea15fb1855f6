import { useEffect } from 'react';

import { useServices } from '@/services/servicesContext';

/** Announces `message` to the screen reader when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) screenReader.announceMessage(message);
  }, [message, screenReader]);
}
