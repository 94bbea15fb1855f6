import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '@/services/system';

function playSuccess(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export const haptics: Haptics = { playSuccess };
