import type { AuthSessionResult } from 'expo-auth-session';

const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** Returns the response parameter `name`, or null when the user cancelled. */
export function readResponseParam(result: AuthSessionResult, name: string): string | null {
  if (!('params' in result)) return null;
  if (CANCELLATION_ERRORS.includes(result.params.error ?? '')) return null;
  if (result.error) throw result.error;

  const value = result.params[name];
  if (!value) throw new Error(`The authorization response has no ${name} parameter`);
  return value;
}
