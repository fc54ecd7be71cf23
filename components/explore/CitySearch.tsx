import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedList } from '@/components/ui/DividedList';
import { LoadableView } from '@/components/ui/LoadableView';
import { MenuRow } from '@/components/ui/MenuRow';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { searchCities, type City } from '@/domain/explore/cities';
import { mapLoadable } from '@/hooks/core/loadable';
import { useLocale } from '@/hooks/core/useLocale';
import { useCities } from '@/hooks/explore/useCities';

interface CitySearchProps {
  initialText?: string;
  /** Offered while the field is blank. */
  recentCities?: City[];
  onSelect(city: City): void;
}

export function CitySearch({
  initialText = '',
  recentCities = [],
  onSelect,
}: CitySearchProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [searchText, setSearchText] = useState(initialText);
  const matches = mapLoadable(useCities(), (cities) => searchCities(cities, searchText));
  const isBlank = searchText.trim() === '';

  function renderCity(city: City): ReactNode {
    return (
      <MenuRow
        key={city.id}
        icon={isBlank ? History : MapPin}
        label={city.name[locale]}
        description={city.countryName[locale]}
        onPress={() => onSelect(city)}
      />
    );
  }

  return (
    <>
      <SearchField label={t('explore.cities.search')} value={searchText} onChange={setSearchText} />
      {isBlank && recentCities.length > 0 && (
        <DividedList>{recentCities.map(renderCity)}</DividedList>
      )}
      {!isBlank && (
        <LoadableView source={matches}>
          {(cities) => (
            <>
              {cities.length === 0 ? (
                <Text color="muted">{t('explore.cities.noMatch')}</Text>
              ) : (
                <DividedList>{cities.map(renderCity)}</DividedList>
              )}
              <Text variant="caption" color="muted">
                {t('explore.cities.credit')}
              </Text>
            </>
          )}
        </LoadableView>
      )}
    </>
  );
}
