import {
  activityCollection,
  facilityCollection,
  sessionCollection,
  type Activity,
  type Facility,
  type Session,
} from '@/domain/catalogue/schemas';
import { MAX_CATALOGUE_ITEMS } from '@/domain/catalogue/limits';
import { getEarliestOverlappingStart } from '@/domain/catalogue/sessions';
import type { TimeSpan } from '@/domain/core/timeSpan';
import type { QuerySpec } from './core/query';

/** Matches the sessions that start within the given span. */
export function buildSessionsQuery(
  businessId: string,
  { startsAt, endsAt }: TimeSpan,
  instructorId: string | null = null
): QuerySpec<Session> {
  const where: QuerySpec<Session>['where'] = [
    ['businessId', '==', businessId],
    ['startsAt', '>=', startsAt],
    ['startsAt', '<', endsAt],
  ];
  if (instructorId !== null) where.push(['instructorId', '==', instructorId]);
  return { collection: sessionCollection, where, orderBy: [['startsAt', 'asc']] };
}

/** Matches every session of the facility that may overlap `span`. */
export function buildFacilitySessionsQuery(facilityId: string, span: TimeSpan): QuerySpec<Session> {
  return {
    collection: sessionCollection,
    where: [
      ['facilityId', '==', facilityId],
      ['startsAt', '>', getEarliestOverlappingStart(span)],
      ['startsAt', '<', span.endsAt],
    ],
  };
}

export function buildSeriesSessionsQuery(
  seriesId: string,
  startsAfter: number
): QuerySpec<Session> {
  return {
    collection: sessionCollection,
    where: [
      ['seriesId', '==', seriesId],
      ['startsAt', '>', startsAfter],
    ],
  };
}

export function buildActivitiesQuery(businessId: string): QuerySpec<Activity> {
  return {
    collection: activityCollection,
    where: [['businessId', '==', businessId]],
    limit: MAX_CATALOGUE_ITEMS,
  };
}

export function buildFacilitiesQuery(businessId: string): QuerySpec<Facility> {
  return {
    collection: facilityCollection,
    where: [['businessId', '==', businessId]],
    limit: MAX_CATALOGUE_ITEMS,
  };
}
