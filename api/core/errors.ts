import { FirebaseError } from 'firebase/app';
import type { RefusalCode } from '@/domain/core/codes';
import { Refusal, refusalDetailsSchema } from '@/domain/core/refusal';
import { isOnline } from '@/utility/connectivity';
import { reportError } from '@/utility/crashReports';

const REFUSAL_BY_STATUS: Record<string, RefusalCode> = {
  'permission-denied': 'forbidden',
  unauthenticated: 'unauthenticated',
  'deadline-exceeded': 'timeout',
  unavailable: 'offline',
  'auth/network-request-failed': 'offline',
  'functions/unauthenticated': 'unauthenticated',
  'functions/deadline-exceeded': 'timeout',
  'functions/unavailable': 'timeout',
  'functions/resource-exhausted': 'timeout',
  // The SDK reports a failed fetch as `internal`; a server error always carries details.
  'functions/internal': 'offline',
};

/** Converts an SDK error to a refusal, and reports it unless it was expected. */
export function convertFirebaseError(error: unknown, operationName: string): Refusal {
  if (error instanceof Refusal) return error;

  let refusal = new Refusal('unexpected');
  if (error instanceof FirebaseError) {
    const details = refusalDetailsSchema.safeParse('details' in error ? error.details : null);
    refusal = details.success
      ? new Refusal(details.data.code, details.data.params)
      : new Refusal(REFUSAL_BY_STATUS[error.code] ?? 'unexpected');
  }
  if (['unexpected', 'timeout', 'invalid_input'].includes(refusal.code)) {
    reportError(error, operationName);
  }
  return refusal;
}

/** Runs a request that needs the server. Every failure is thrown as a `Refusal`. */
export async function runRequest<T>(
  operationName: string,
  sendRequest: () => Promise<T>
): Promise<T> {
  if (!isOnline()) throw new Refusal('offline');
  try {
    return await sendRequest();
  } catch (error) {
    throw convertFirebaseError(error, operationName);
  }
}
