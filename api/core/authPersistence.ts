import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// The React Native build exports this function, but the package's public types omit it.
declare module 'firebase/auth' {
  function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export const authPersistence: Persistence = getReactNativePersistence(AsyncStorage);
