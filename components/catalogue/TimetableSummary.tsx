import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SelectChip } from '@/components/ui/SelectChip';
import { Text } from '@/components/ui/Text';
import type { Session } from '@/domain/catalogue/schemas';
import {
  getOccupancyRatio,
  SESSION_FILTERS,
  type SessionFilter,
} from '@/domain/catalogue/sessions';
import { useFormatter } from '@/hooks/core/useFormatter';

interface TimetableSummaryProps {
  /** The sessions that match `filter`. */
  sessions: Session[];
  filter: SessionFilter;
  onChangeFilter(filter: SessionFilter): void;
}

export function TimetableSummary({
  sessions,
  filter,
  onChangeFilter,
}: TimetableSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const ratio = getOccupancyRatio(sessions);
  const figures = [
    sessions.length > 0 && t('catalogue.timetable.sessionCount', { count: sessions.length }),
    ratio !== null && t('catalogue.timetable.booked', { percent: formatPercent(ratio) }),
  ];

  return (
    <View className="flex-row items-center gap-3">
      <Text variant="label" color="muted" className="flex-1">
        {figures.filter(Boolean).join(' · ')}
      </Text>
      <SelectChip
        label={t('catalogue.timetable.show')}
        text={t(`catalogue.timetable.filters.${filter}`)}
        isActive={filter !== 'scheduled'}
        options={SESSION_FILTERS.map((value) => ({
          value,
          label: t(`catalogue.timetable.filters.${value}`),
        }))}
        value={filter}
        onChange={onChangeFilter}
      />
    </View>
  );
}
