import type { Business } from '@/domain/business/schemas';
import { MAX_ADVANCE_DAYS } from '@/domain/catalogue/limits';
import type { Series } from '@/domain/catalogue/schemas';
import { getLastReservableDate, listPendingOccurrences } from '@/domain/catalogue/series';
import type { Collection } from '@/domain/core/collection';
import { Refusal } from '@/domain/core/refusal';
import { addToDate, toLocalDate } from '@/domain/core/time';
import type { TimeSpan } from '@/domain/core/timeSpan';
import { getStaffId, staffCollection } from '@/domain/staff/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

export async function getUnarchivedItem<
  Item extends { id: string; businessId: string; archived: boolean },
>(work: UnitOfWork, collection: Collection<Item>, id: string, businessId: string): Promise<Item> {
  const item = await work.getInBusiness(collection, id, businessId);
  if (item.archived) throw new Refusal('catalogue_item_archived');
  return item;
}

/** Any active member of staff may teach. */
export async function resolveInstructorName(
  work: UnitOfWork,
  businessId: string,
  instructorId: string | null
): Promise<string | null> {
  if (instructorId === null) return null;
  const staff = await work.find(staffCollection, getStaffId(businessId, instructorId));
  if (staff?.status !== 'active') throw new Refusal('instructor_not_on_staff');
  return staff.displayName;
}

export function requirePlannableDate(business: Business, date: string, now: number): void {
  const today = toLocalDate(now, business.timeZone);
  if (date < today) throw new Refusal('start_in_past');
  if (date > addToDate(today, { days: MAX_ADVANCE_DAYS })) throw new Refusal('start_too_far_ahead');
}

export function requireValidStart(business: Business, startsAt: number, now: number): void {
  const localDate = toLocalDate(startsAt, business.timeZone);
  if (startsAt <= now) throw new Refusal('start_in_past');
  if (business.closedDates.includes(localDate)) throw new Refusal('closed_on_date', { localDate });
}

/** Lists the pending occurrences of `series` as far ahead as any other session can exist. */
export function listReservedSpans(series: Series, business: Business, now: number): TimeSpan[] {
  const lastDate = getLastReservableDate(toLocalDate(now, business.timeZone));
  return listPendingOccurrences(series, lastDate, business.timeZone);
}
