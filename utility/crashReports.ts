import { SENTRY_DSN } from '@/config/settings';

let sentry: Promise<typeof import('@sentry/react-native')> | undefined;

export function startCrashReports(): void {
  if (!SENTRY_DSN) return;
  const dsn = SENTRY_DSN;
  sentry = import('@sentry/react-native').then((sdk) => {
    sdk.init({ dsn, maxBreadcrumbs: 0 });
    return sdk;
  });
}

export function reportError(error: unknown, operationName: string): void {
  if (__DEV__) console.warn(`${operationName} failed`, error);
  void sentry?.then((sdk) => sdk.captureException(error, { tags: { operationName } }));
}
