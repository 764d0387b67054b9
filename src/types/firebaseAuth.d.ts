import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package exports it under React Native, and leaves it out of its types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
