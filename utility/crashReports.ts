import { SENTRY_DSN } from '@/config/settings';
import type { SendReport } from './sentry';

let reporter: Promise<SendReport> | undefined;

/** Resolves to null without a DSN, or when the SDK fails to load; the next call tries again. */
async function loadReporter(): Promise<SendReport | null> {
  const dsn = SENTRY_DSN;
  if (!dsn) return null;
  try {
    reporter ??= import('./sentry').then(({ startSentry }) => startSentry(dsn));
    return await reporter;
  } catch {
    reporter = undefined;
    return null;
  }
}

/** Sends a report in the background. It never throws. */
export function reportError(error: unknown, operationName: string): void {
  if (__DEV__) console.warn(`${operationName} failed`, error);
  void loadReporter().then((sendReport) => sendReport?.(error, operationName));
}

/** A phone starts the SDK at once, to catch native crashes. A browser downloads it on first use. */
export function startCrashReports(): void {
  if (process.env.EXPO_OS === 'web') {
    window.addEventListener('error', (event) => reportError(event.error, 'run script'));
    window.addEventListener('unhandledrejection', (event) => reportError(event.reason, 'run task'));
  } else {
    void loadReporter();
  }
}
