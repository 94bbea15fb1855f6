import { z } from 'zod';
import { type StoreApi, useStore } from 'zustand';

import { createRequiredContext } from '@/lib/requiredContext';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { loadPersistedStore } from './persistedStore';

const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  shelfView: z.enum(['covers', 'spines']).catch('covers'),
  activeFilterFeelingId: z.uuid().nullable().catch(null),
  /** When the current reminder interval began; null while the reminder is off. */
  reminderStartedAt: z.iso.datetime().nullable().catch(null),
  /** True when the reminder is off because the notification permission is denied. */
  isReminderBlocked: z.boolean().catch(false),
  lastBackupAt: z.iso.datetime().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsStore = StoreApi<Settings>;

export const [SettingsContext, useSettingsStore] =
  createRequiredContext<SettingsStore>('SettingsContext');

export function loadSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  return loadPersistedStore(storage, 'settings', settingsSchema);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useSettingsStore(), (settings) => settings[key]);
}
