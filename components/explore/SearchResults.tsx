import { useIsFocused, useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { List } from '@/components/ui/List';
import type { Coordinates } from '@/domain/business/coordinates';
import { toKilometers } from '@/domain/core/units';
import { matchesFilters, type NearbyBusiness } from '@/domain/explore/nearby';
import { useProfile } from '@/hooks/auth/useAccount';
import { mapLoadable } from '@/hooks/core/loadable';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useNow } from '@/hooks/core/useNow';
import { useNearbyBusinesses } from '@/hooks/explore/useNearbyBusinesses';
import { AccountLinks } from './AccountLinks';
import { BusinessMap } from './BusinessMap';
import { BusinessRow } from './BusinessRow';
import { DEFAULT_FILTERS, ExploreFilters, WIDEST_FILTERS } from './ExploreFilters';
import { OriginButton } from './OriginButton';

interface MapResultsProps {
  origin: Coordinates;
  businesses: NearbyBusiness[];
  renderRow(business: NearbyBusiness): ReactNode;
}

function MapResults({ origin, businesses, renderRow }: MapResultsProps): ReactNode {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedBusiness = businesses.find(({ id }) => id === selectedId) ?? businesses[0];
  return (
    <View className="flex-1 gap-3 px-4 pb-3">
      <View className="flex-1 overflow-hidden rounded-control border border-line">
        <BusinessMap
          origin={origin}
          businesses={businesses}
          selectedId={selectedBusiness?.id}
          onSelect={setSelectedId}
        />
      </View>
      {selectedBusiness && renderRow(selectedBusiness)}
    </View>
  );
}

export function SearchResults({
  origin,
  isMapShown,
}: {
  origin: Coordinates;
  isMapShown: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const navigation = useNavigation();
  const now = useNow();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const radiusKm = toKilometers(filters.distance, useProfile().units);
  const nearby = useNearbyBusinesses(origin, radiusKm, useIsFocused());
  const matches = mapLoadable(nearby, ({ businesses }) =>
    businesses.filter((business) => matchesFilters(business, filters, now))
  );
  const widenAction = {
    label: t('explore.empty.widen'),
    onPress: () => setFilters(WIDEST_FILTERS),
  };

  function renderRow(business: NearbyBusiness): ReactElement {
    const openPage = (): void => navigation.navigate('BusinessPage', { businessId: business.id });
    return <BusinessRow business={business} now={now} onPress={openPage} />;
  }

  return (
    <>
      <View className="gap-3 px-4 pb-3">
        <OriginButton />
        <ExploreFilters
          filters={filters}
          availableSports={nearby.data?.businesses.flatMap((business) => business.sports) ?? []}
          onChange={setFilters}
        />
        {nearby.data && nearby.data.radiusKm < radiusKm && (
          <Banner
            message={t('explore.narrowed', { distance: formatDistance(nearby.data.radiusKm) })}
          />
        )}
      </View>
      {isMapShown && matches.data?.length ? (
        <MapResults origin={origin} businesses={matches.data} renderRow={renderRow} />
      ) : (
        <List
          source={matches}
          renderItem={renderRow}
          footer={<AccountLinks />}
          empty={{
            icon: SearchX,
            title: t('explore.empty.title'),
            message: t('explore.empty.message'),
            action: isEqual(filters, WIDEST_FILTERS) ? undefined : widenAction,
          }}
        />
      )}
    </>
  );
}
