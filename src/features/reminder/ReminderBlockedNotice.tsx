import { type ReactElement, useEffect } from 'react';

import { Notice } from '@/components/Notice';
import { useOpenSystemSettings } from '@/components/useOpenSystemSettings';
import { useSetting, useSettingsStore } from '@/state/settings';

export function ReminderBlockedNotice(): ReactElement | null {
  const openSystemSettings = useOpenSystemSettings();
  const settingsStore = useSettingsStore();

  // The notice lasts for one visit to Settings.
  useEffect(() => () => void settingsStore.setState({ isReminderBlocked: false }), [settingsStore]);

  if (!useSetting('isReminderBlocked')) return null;
  return (
    <Notice
      tone="info"
      title="Allow notifications in system settings"
      message="The reminder stays off until your phone lets Lastleaf send it."
      action={{ label: 'Open Settings', onPress: openSystemSettings }}
    />
  );
}
