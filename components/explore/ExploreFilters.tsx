import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chips';
import { SelectChip } from '@/components/ui/SelectChip';
import { SPORTS, type Sport } from '@/domain/core/sports';
import { DISTANCE_UNITS } from '@/domain/core/units';
import type { BusinessFilters } from '@/domain/explore/nearby';
import { useProfile } from '@/hooks/auth/useAccount';

const DISTANCES = [2, 5, 10, 25, 50];

interface SearchFilters extends BusinessFilters {
  /** In the user's unit of distance. */
  distance: number;
}

export const DEFAULT_FILTERS: SearchFilters = { sport: null, isOpenNow: false, distance: 25 };
export const WIDEST_FILTERS: SearchFilters = {
  ...DEFAULT_FILTERS,
  distance: Math.max(...DISTANCES),
};

interface ExploreFiltersProps {
  filters: SearchFilters;
  /** The sports of the clubs in range. Others are not offered, since they would match nothing. */
  availableSports: Sport[];
  onChange(filters: SearchFilters): void;
}

export function ExploreFilters({
  filters,
  availableSports,
  onChange,
}: ExploreFiltersProps): ReactNode {
  const { t } = useTranslation();
  const unit = DISTANCE_UNITS[useProfile().units];
  const sportOptions = SPORTS.filter(
    (sport) => sport === filters.sport || availableSports.includes(sport)
  ).map((sport) => ({ value: sport, label: t(`common.sports.${sport}`) }));

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4 grow-0">
      <View className="flex-row gap-2 px-4">
        <SelectChip
          label={t('explore.filters.sport')}
          text={filters.sport ? t(`common.sports.${filters.sport}`) : t('explore.filters.sport')}
          isActive={filters.sport !== null}
          options={[{ value: null, label: t('explore.filters.allSports') }, ...sportOptions]}
          value={filters.sport}
          onChange={(sport) => onChange({ ...filters, sport })}
        />
        <SelectChip
          label={t('explore.filters.distance')}
          text={`${filters.distance} ${unit}`}
          isActive={filters.distance !== DEFAULT_FILTERS.distance}
          options={DISTANCES.map((distance) => ({ value: distance, label: `${distance} ${unit}` }))}
          value={filters.distance}
          onChange={(distance) => onChange({ ...filters, distance })}
        />
        <Chip
          label={t('explore.openNow')}
          isSelected={filters.isOpenNow}
          onPress={() => onChange({ ...filters, isOpenNow: !filters.isOpenNow })}
        />
      </View>
    </ScrollView>
  );
}
