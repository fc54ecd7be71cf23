import { Refusal } from '@/domain/core/refusal';

/** Refuses with `limit_reached` unless `currentCount` can grow by one without exceeding `limit`. */
export function requireBelowLimit(currentCount: number, limit: number): void {
  if (currentCount >= limit) throw new Refusal('limit_reached', { limit });
}
