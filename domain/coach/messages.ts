import { MINUTE_MS } from '@/domain/core/time';
import type { CoachMessage } from './schemas';

/** Longer than the model's timeout, so only a server that stopped midway exceeds it. */
const MAX_PENDING_MS = 2 * MINUTE_MS;

export function getMessageStatus(message: CoachMessage, now: number): CoachMessage['status'] {
  const isStalled = message.status === 'pending' && now - message.createdAt > MAX_PENDING_MS;
  return isStalled ? 'failed' : message.status;
}
