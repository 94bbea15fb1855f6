import type { SettingsStore } from '@/state/settings';

/** Clears the shelf's filter if it is `feelingId`, whose chip is about to disappear. */
export function clearFeelingFilter(settingsStore: SettingsStore, feelingId: string): void {
  if (settingsStore.getState().activeFilterFeelingId !== feelingId) return;
  settingsStore.setState({ activeFilterFeelingId: null });
}
