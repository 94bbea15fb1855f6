import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';
import { WriteErrorNotice } from '@/components/WriteErrorNotice';
import { useDatabase } from '@/database/journalHooks';
import { useEndingSummaries } from '@/features/endings/endingHooks';
import { formatCount } from '@/lib/text';
import { useServices } from '@/services/servicesContext';
import { useSetting, useSettingsStore } from '@/state/settings';

import { BackupCard } from './BackupCard';
import { shareBackup } from './backupTransfer';
import { describeLastBackup } from './describeLastBackup';

export function SaveBackupCard(): ReactElement {
  const services = useServices();
  const database = useDatabase();
  const settingsStore = useSettingsStore();
  const endingCount = useEndingSummaries().data?.length ?? 0;
  const shareMutation = useMutation({
    mutationFn: () => shareBackup(database, services),
    onSuccess: (outcome) => {
      if (outcome === 'dismissed') return;
      settingsStore.setState({ lastBackupAt: new Date().toISOString() });
      showToast('Backup shared');
    },
  });

  return (
    <BackupCard
      icon={Archive}
      title="Back up"
      status={describeLastBackup(useSetting('lastBackupAt'))}
      description={
        endingCount === 0
          ? 'There is nothing to back up until you keep your first ending.'
          : `One file holds your ${formatCount(endingCount, 'ending')}. Anyone who has it can read it, so keep it somewhere private.`
      }
    >
      {shareMutation.isError && <WriteErrorNotice title="Couldn't share the backup" />}
      <Button
        label="Save a backup"
        isDisabled={endingCount === 0}
        isBusy={shareMutation.isPending}
        onPress={shareMutation.mutate}
      />
    </BackupCard>
  );
}
