import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Exported by the React Native build of the package, but missing from its default typings.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
