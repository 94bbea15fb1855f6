import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/services/keyValueStorage';

/** AsyncStorage excludes its own directory from iCloud backup by default. */
export const keyValueStorage: KeyValueStorage = AsyncStorage;
