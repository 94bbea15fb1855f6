import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { describeLastBackup } from '@/features/backup/describeLastBackup';
import { useFeelings } from '@/features/feelings/useFeelings';
import { ReminderBlockedNotice } from '@/features/reminder/ReminderBlockedNotice';
import { ReminderRow } from '@/features/reminder/ReminderRow';
import { AppearanceRow } from '@/features/settings/AppearanceRow';
import { DeleteAllDataRow } from '@/features/settings/DeleteAllDataRow';
import { PremiumRowGroup } from '@/features/settings/PremiumRowGroup';
import type { RootScreenProps } from '@/navigation/types';
import { useSetting } from '@/state/settings';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const feelingCount = useFeelings().data?.length;
  const lastBackupAt = useSetting('lastBackupAt');

  return (
    <Screen>
      <ScreenTitle title="Settings" />
      <ReminderBlockedNotice />
      <RowGroup title="Journal">
        <ReminderRow />
        <ActionRow
          icon={Tags}
          label="Manage feelings"
          value={feelingCount?.toString()}
          onPress={() => navigation.navigate('ManageFeelings')}
        />
        <AppearanceRow />
      </RowGroup>
      <PremiumRowGroup />
      <RowGroup title="Your data">
        <ActionRow
          icon={Archive}
          label="Back up and restore"
          description={describeLastBackup(lastBackupAt)}
          onPress={() => navigation.navigate('Backup')}
        />
        <ActionRow icon={Lock} label="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <DeleteAllDataRow />
      </RowGroup>
    </Screen>
  );
}
