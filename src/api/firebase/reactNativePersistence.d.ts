import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The React Native build exports this function, but TypeScript resolves the web typings first.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
