import { useMutation } from '@tanstack/react-query';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { useDatabase } from '@/database/journalHooks';
import { BackupCard } from '@/features/backup/BackupCard';
import { pickBackup } from '@/features/backup/backupTransfer';
import { describeBackupError } from '@/features/backup/describeBackupError';
import { RestoreView } from '@/features/backup/RestoreView';
import { SaveBackupCard } from '@/features/backup/SaveBackupCard';
import { useServices } from '@/services/servicesContext';

export function BackupScreen(): ReactElement {
  const services = useServices();
  const database = useDatabase();
  const pickMutation = useMutation({ mutationFn: () => pickBackup(database, services) });

  if (pickMutation.data)
    return <RestoreView preview={pickMutation.data} onCancel={pickMutation.reset} />;

  return (
    <Screen
      footer={
        pickMutation.error && (
          <Notice
            title="This file can't be restored"
            message={`${describeBackupError(pickMutation.error)} Nothing has changed.`}
          />
        )
      }
    >
      <ScreenTitle
        title="Backup"
        subtitle="Your shelf is only on this phone, not in iCloud or Google's backup. If you lose the phone, a backup file brings it back."
      />
      <SaveBackupCard />
      <BackupCard
        icon={ArchiveRestore}
        title="Restore"
        status="From a backup file"
        description="Adds the endings that aren't on this phone. You see what will be added first."
      >
        <Button
          variant="secondary"
          label="Choose a backup file"
          isBusy={pickMutation.isPending}
          onPress={pickMutation.mutate}
        />
      </BackupCard>
    </Screen>
  );
}
