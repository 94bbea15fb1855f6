import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { DatabaseContext } from '@/database/journalHooks';
import { NewerDatabaseError } from '@/database/migrations';
import { useServices } from '@/services/servicesContext';
import { AccountContext } from '@/state/accountState';
import { SettingsContext, useSetting } from '@/state/settings';

import { FailureView } from './FailureView';
import { loadStoredData } from './loadStoredData';
import { ThemeProvider } from './ThemeProvider';

function PreferredThemeProvider({ children }: { children: ReactNode }): ReactElement {
  return <ThemeProvider appearance={useSetting('appearance')}>{children}</ThemeProvider>;
}

/** Opens the database and loads the settings. The native splash screen covers the wait. */
export function StoredDataProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['stored-data'],
    queryFn: () => loadStoredData(services),
    staleTime: Infinity,
  });

  if (error) {
    return (
      <ThemeProvider appearance="system">
        <FailureView
          failure={error instanceof NewerDatabaseError ? 'newer-database' : 'database'}
          onRetry={refetch}
        />
      </ThemeProvider>
    );
  }
  if (!data) return null;

  return (
    <DatabaseContext value={data.database}>
      <SettingsContext value={data.settingsStore}>
        <AccountContext value={data.accountStore}>
          <PreferredThemeProvider>{children}</PreferredThemeProvider>
        </AccountContext>
      </SettingsContext>
    </DatabaseContext>
  );
}
