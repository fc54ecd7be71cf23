import { captureException, init } from '@sentry/react-native';
import { scrubCrashEvent } from './scrubCrashEvent';

export type SendReport = (error: unknown, operationName: string) => void;

export function startSentry(dsn: string): SendReport {
  init({
    dsn,
    sendDefaultPii: false,
    // A native crash bypasses `beforeSend`, and its breadcrumbs would hold request URLs.
    maxBreadcrumbs: 0,
    beforeSend: (event, hint) => scrubCrashEvent(event, hint.originalException),
  });
  return (error, operationName) => captureException(error, { tags: { operationName } });
}
