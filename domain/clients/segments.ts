import { z } from 'zod';
import { addToDate, getDayStart, toLocalDate } from '@/domain/core/time';
import { MAX_TAG_LENGTH, type Client } from './schemas';

const NEW_CLIENT_DAYS = 30;
const EXPIRING_SOON_DAYS = 14;
const NOT_SEEN_DAYS = 30;

export const SEGMENTS = [
  'all',
  'new',
  'active',
  'overdue',
  'expiring',
  'notSeen',
  'noPlan',
  'archived',
] as const;
export type Segment = (typeof SEGMENTS)[number];

export const clientFilterSchema = z.object({
  segment: z.enum(SEGMENTS),
  tag: z.string().max(MAX_TAG_LENGTH).nullable(),
});
export type ClientFilter = z.infer<typeof clientFilterSchema>;

/** The timestamps that delimit the segments. They are midnights in club time. */
export interface SegmentBounds {
  todayStart: number;
  newSince: number;
  expiringBefore: number;
  notSeenBefore: number;
}

type Condition = [
  field: keyof Client,
  operator: '==' | '<' | '>=' | 'array-contains',
  value: unknown,
];

/** A query as plain data, which both the list and the export run. */
export interface SegmentQuery {
  where: Condition[];
  orderBy: [field: keyof Client, direction: 'asc' | 'desc'];
}

export function getSegmentBounds(now: number, timeZone: string): SegmentBounds {
  const today = toLocalDate(now, timeZone);
  const getBound = (dayOffset: number): number =>
    getDayStart(addToDate(today, { days: dayOffset }), timeZone);
  return {
    todayStart: getBound(0),
    newSince: getBound(1 - NEW_CLIENT_DAYS),
    expiringBefore: getBound(1 + EXPIRING_SOON_DAYS),
    notSeenBefore: getBound(1 - NOT_SEEN_DAYS),
  };
}

function defineSegments(bounds: SegmentBounds): Record<Segment, Partial<SegmentQuery>> {
  return {
    all: {},
    new: { where: [['createdAt', '>=', bounds.newSince]], orderBy: ['createdAt', 'desc'] },
    active: { where: [['planStatus', '==', 'active']] },
    overdue: { where: [['planStatus', '==', 'past_due']] },
    expiring: {
      where: [
        ['planStatus', '==', 'active'],
        ['planExpiresAt', '>=', bounds.todayStart],
        ['planExpiresAt', '<', bounds.expiringBefore],
      ],
      orderBy: ['planExpiresAt', 'asc'],
    },
    notSeen: {
      where: [['inactiveSince', '<', bounds.notSeenBefore]],
      orderBy: ['inactiveSince', 'desc'],
    },
    noPlan: { where: [['planStatus', '==', 'none']] },
    archived: {},
  };
}

export function buildSegmentQuery(
  businessId: string,
  { segment, tag }: ClientFilter,
  bounds: SegmentBounds
): SegmentQuery {
  const definition = defineSegments(bounds)[segment];
  const where: Condition[] = [
    ['businessId', '==', businessId],
    ['archived', '==', segment === 'archived'],
    ...(definition.where ?? []),
  ];
  if (tag !== null) where.push(['tags', 'array-contains', tag]);
  return { where, orderBy: definition.orderBy ?? ['sortName', 'asc'] };
}

export type ClientStatus = Extract<
  Segment,
  'archived' | 'overdue' | 'expiring' | 'notSeen' | 'new'
>;

/** Returns the most urgent segment that the client is in, for the status pill. */
export function getClientStatus(client: Client, bounds: SegmentBounds): ClientStatus | null {
  const expiresAt = client.planExpiresAt ?? Infinity;
  if (client.archived) return 'archived';
  if (client.planStatus === 'past_due') return 'overdue';
  if (expiresAt >= bounds.todayStart && expiresAt < bounds.expiringBefore) return 'expiring';
  if (client.inactiveSince < bounds.notSeenBefore) return 'notSeen';
  return client.createdAt >= bounds.newSince ? 'new' : null;
}
