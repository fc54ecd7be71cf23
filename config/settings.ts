import type { FirebaseOptions } from 'firebase/app';
import { requireSettings } from '@/domain/core/settings';

// Expo inlines a variable only where `process.env.EXPO_PUBLIC_NAME` is written in full.

export function readFirebaseOptions(): FirebaseOptions {
  const settings = requireSettings({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  return {
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}

export const SENTRY_DSN = process.env.EXPO_PUBLIC_SENTRY_DSN || null;

/** Without it, Google Maps cannot be shown on Android. */
export const GOOGLE_MAPS_ANDROID_KEY = process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY || null;

export const GOOGLE_CLIENT_IDS = {
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
};

export const APPLE_CLIENT = {
  servicesId: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
  redirectUrl: process.env.EXPO_PUBLIC_APPLE_REDIRECT_URL,
};
