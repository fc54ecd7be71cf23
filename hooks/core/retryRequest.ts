import { reconnectFirestore } from '@/api/core/reconnect';
import { isRefusal, type Refusal } from '@/domain/core/refusal';

/** Calls `sendRequest` again, on a new connection if `error` was a network failure. */
export function retryRequest(error: Refusal, sendRequest: () => void): void {
  if (isRefusal(error, 'offline', 'timeout')) reconnectFirestore();
  sendRequest();
}
