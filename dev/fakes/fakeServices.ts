import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/services/services';

import { createFakeCamera, type FakeCamera } from './camera';
import type { ConditionsStore } from './conditions';
import { createFakeMediaStore, type FakeMediaStore } from './mediaStore';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakeTextRecognizer } from './textRecognizer';

type UnextendedServiceName =
  | 'connectivity'
  | 'coverCache'
  | 'createUuid'
  | 'haptics'
  | 'screenReader'
  | 'systemInterface'
  | 'textRecognizer';

export interface FakeServices extends Pick<Services, UnextendedServiceName> {
  camera: FakeCamera;
  mediaStore: FakeMediaStore;
  notifications: FakeNotifications;
  /** The calls that have an effect only on a phone, oldest first. */
  systemCalls: StoreApi<string[]>;
}

/** The fakes that the preview and the tests share. */
export function createFakeServices(
  conditions: ConditionsStore,
  recognitionLatencyMs: number = 0,
): FakeServices {
  const mediaStore = createFakeMediaStore(conditions);
  const systemCalls = createStore<string[]>(() => []);
  const recordCall = (name: string): void =>
    systemCalls.setState((calls) => [...calls, name], true);

  return {
    camera: createFakeCamera(conditions, mediaStore),
    connectivity: { isOnline: () => Promise.resolve(conditions.getState().network === 'online') },
    coverCache: { clear: () => Promise.resolve(recordCall('clearCoverCache')) },
    createUuid: () => crypto.randomUUID(),
    haptics: { playSuccess: () => recordCall('playSuccessHaptic') },
    mediaStore,
    notifications: createFakeNotifications(conditions),
    screenReader: {
      announceMessage: (message) => recordCall(`announceMessage(${message})`),
      focusElement: () => recordCall('focusElement'),
    },
    systemCalls,
    systemInterface: {
      hideSplashScreen: () => Promise.resolve(recordCall('hideSplashScreen')),
      openSettings: () => Promise.resolve(recordCall('openSettings')),
      setAppearance: (preference) => recordCall(`setAppearance(${preference})`),
    },
    textRecognizer: createFakeTextRecognizer(conditions, recognitionLatencyMs),
  };
}
