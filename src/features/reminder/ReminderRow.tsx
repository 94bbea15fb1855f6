import { format } from 'date-fns/format';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/Row';
import { SwitchIndicator } from '@/components/SwitchIndicator';
import { useIsForeground } from '@/lib/useIsForeground';
import { useSetting } from '@/state/settings';

import { disableReminder, enableReminder, getNextReminderDate } from './reminder';
import { useReminderAction } from './useReminderAction';

export function ReminderRow(): ReactElement {
  const startedAt = useSetting('reminderStartedAt');
  const isEnabled = startedAt !== null;
  const turnReminderOn = useReminderAction(enableReminder);
  const turnReminderOff = useReminderAction(disableReminder);
  // Re-renders on return to the app, when the next date may have passed.
  useIsForeground();

  return (
    <ActionRow
      role="switch"
      aria-checked={isEnabled}
      icon={Bell}
      label="Remind me every two weeks"
      description={
        isEnabled
          ? `Next on ${format(getNextReminderDate(startedAt), 'd MMMM')}`
          : 'Asks whether a book has ended'
      }
      trailing={<SwitchIndicator isOn={isEnabled} />}
      onPress={isEnabled ? turnReminderOff : turnReminderOn}
    />
  );
}
