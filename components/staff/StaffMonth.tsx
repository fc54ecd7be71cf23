import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadableView } from '@/components/ui/LoadableView';
import { PeriodPager } from '@/components/ui/PeriodPager';
import { StatCard } from '@/components/ui/StatCard';
import { getStaffMonthContract } from '@/domain/staff/contracts';
import { useClub } from '@/hooks/business/useClub';
import { useCallableQuery } from '@/hooks/core/useFetchedData';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useToday } from '@/hooks/core/useNow';

/** The sessions, hours and attendance of one staff member, month by month. */
export function StaffMonth({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const { id: businessId, timeZone } = useClub().business;
  const today = useToday(timeZone);
  const [date, setDate] = useState(today);
  const month = useCallableQuery(getStaffMonthContract, { businessId, userId, date });

  return (
    <View className="gap-3">
      <PeriodPager unit="month" date={date} onChange={setDate} maximumDate={today} />
      <LoadableView source={month}>
        {({ sessionCount, hours, capacity, bookedCount, attendedCount }) => (
          <>
            <View className="flex-row gap-3">
              <StatCard label={t('staff.detail.sessions')} value={formatNumber(sessionCount)} />
              <StatCard label={t('staff.detail.hours')} value={formatNumber(hours)} />
            </View>
            <View className="flex-row gap-3">
              <StatCard
                label={t('staff.detail.attendance')}
                value={formatNumber(attendedCount)}
                caption={t('staff.detail.ofBookings', { count: bookedCount })}
              />
              <StatCard
                label={t('staff.detail.occupancy')}
                value={formatPercent(capacity === 0 ? 0 : bookedCount / capacity)}
                caption={t('staff.detail.ofSeats', { count: capacity })}
              />
            </View>
          </>
        )}
      </LoadableView>
    </View>
  );
}
