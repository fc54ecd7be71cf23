import { coachMessageCollection, type CoachMessage } from '@/domain/coach/schemas';
import type { QuerySpec } from './core/query';

/** Newest first. */
export function buildCoachThreadQuery(userId: string): QuerySpec<CoachMessage> {
  return {
    collection: coachMessageCollection,
    where: [['userId', '==', userId]],
    orderBy: [['createdAt', 'desc']],
  };
}
