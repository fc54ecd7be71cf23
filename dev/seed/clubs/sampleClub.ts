import type { Account } from '@/dev/fixtures/auth';
import type { Business, OpeningSpan } from '@/domain/business/schemas';
import type { Activity, Facility } from '@/domain/catalogue/schemas';

export interface SampleClass {
  activity: Omit<Activity, 'businessId' | 'currency' | 'archived'>;
  /** The club's owner teaches a class without one. */
  instructor?: Account;
  facilityId?: string;
  weekdaysByStartTime: Record<string, number[]>;
}

export interface SampleClub {
  business: Partial<Business> & Pick<Business, 'id'>;
  owner: Account;
  /** Variants of `drawPicture`. */
  photoVariants: number[];
  facilities: Omit<Facility, 'businessId' | 'archived'>[];
  classes: SampleClass[];
}

export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
export const WEEKEND = [6, 7];

export function buildAccount(key: string, displayName: string): Account {
  return { userId: `seed-staff-${key}`, email: `${key}.staff@example.com`, displayName };
}

export function buildHours(weekdays: number[], opensAt: string, closesAt: string): OpeningSpan[] {
  return weekdays.map((weekday) => ({ weekday, opensAt, closesAt }));
}
