import { businessCollection, type Business } from '@/domain/business/schemas';
import { MAX_CLUB_COUNT, staffCollection, type StaffMember } from '@/domain/staff/schemas';
import { watchQuery, type Observer, type Unsubscribe } from './core/listeners';

/** A business together with the user's role in it. */
export interface Club {
  business: Business;
  staff: StaffMember;
}

function watchBusinesses(staffRecords: StaffMember[], observer: Observer<Club[]>): Unsubscribe {
  const businessIds = staffRecords.map((staff) => staff.businessId);
  return watchQuery(
    { collection: businessCollection, where: [['id', 'in', businessIds]] },
    {
      onError: observer.onError,
      onData: (businesses) =>
        observer.onData(
          staffRecords.flatMap((staff) => {
            const business = businesses.find(({ id }) => id === staff.businessId);
            return business ? [{ business, staff }] : [];
          })
        ),
    }
  );
}

export function watchClubs(userId: string, observer: Observer<Club[]>): Unsubscribe {
  let unsubscribeFromBusinesses: Unsubscribe | undefined;
  const unsubscribeFromStaff = watchQuery(
    {
      collection: staffCollection,
      where: [
        ['userId', '==', userId],
        ['status', '==', 'active'],
      ],
      limit: MAX_CLUB_COUNT,
    },
    {
      onError: observer.onError,
      onData(staffRecords) {
        unsubscribeFromBusinesses?.();
        if (staffRecords.length === 0) observer.onData([]);
        else unsubscribeFromBusinesses = watchBusinesses(staffRecords, observer);
      },
    }
  );
  return () => {
    unsubscribeFromStaff();
    unsubscribeFromBusinesses?.();
  };
}
