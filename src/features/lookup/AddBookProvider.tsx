import type { ReactElement, ReactNode } from 'react';

import { useSheet } from '@/components/sheet/useSheet';
import { useReminderEvents } from '@/features/reminder/useReminderEvents';

import { AddBookContext } from './addBookContext';
import { AddBookSheet } from './AddBookSheet';

/** Hosts the Add Book sheet above the navigator, so the reminder can open it over any screen. */
export function AddBookProvider({ children }: { children: ReactNode }): ReactElement {
  const sheet = useSheet();
  useReminderEvents(sheet.open);
  return (
    <AddBookContext value={sheet.open}>
      {children}
      <AddBookSheet controller={sheet} />
    </AddBookContext>
  );
}
