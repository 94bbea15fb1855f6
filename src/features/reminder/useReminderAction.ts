import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/Toast';
import { useServices } from '@/services/servicesContext';
import { useSettingsStore } from '@/state/settings';

import type { ReminderDependencies } from './reminder';

/** Binds a function of `reminder.ts`. Actions run one at a time, and a failure shows a toast. */
export function useReminderAction(
  action: (dependencies: ReminderDependencies) => Promise<void>,
): () => void {
  const { notifications } = useServices();
  const settingsStore = useSettingsStore();
  return useMutation({
    scope: { id: 'reminder' },
    mutationFn: () => action({ notifications, settingsStore }),
    onError: () => showToast("Couldn't update the reminder"),
  }).mutate;
}
