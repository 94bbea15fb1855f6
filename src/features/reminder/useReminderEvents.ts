import { useEffect, useState } from 'react';

import { useVisibleSheetCount } from '@/components/sheet/useSheet';
import { useIsForeground } from '@/lib/useIsForeground';
import { useServices } from '@/services/servicesContext';
import { motion } from '@/theme/metrics';

import { syncReminderPermission } from './reminder';
import { useReminderAction } from './useReminderAction';

/** Opens Add Book when the reminder is pressed, and rechecks the permission in the foreground. */
export function useReminderEvents(openAddBook: () => void): void {
  const { notifications } = useServices();
  const isForeground = useIsForeground();
  const syncPermission = useReminderAction(syncReminderPermission);
  const [hasPendingPress, setHasPendingPress] = useState(false);
  const canOpenSheet =
    useVisibleSheetCount((count) => hasPendingPress && count === 0) && isForeground;

  useEffect(
    () => notifications.subscribeToPresses(() => setHasPendingPress(true)),
    [notifications],
  );

  useEffect(() => {
    if (!canOpenSheet) return;
    // The delay lets iOS finish dismissing the previous modal.
    const timer = setTimeout(() => {
      setHasPendingPress(false);
      openAddBook();
    }, motion.sheetCloseMs);
    return () => clearTimeout(timer);
  }, [canOpenSheet, openAddBook]);

  useEffect(() => {
    if (isForeground) syncPermission();
  }, [isForeground, syncPermission]);
}
