import type { ReactNode } from 'react';
import type { City } from '@/domain/explore/cities';
import { clearCity, selectCity, useExploreStore } from '@/store/explore';
import { CitySearch } from './CitySearch';
import { PositionButton } from './PositionButton';

/** Chooses where Explore searches: around a city, or around the device. */
export function OriginPicker({ onDone }: { onDone?: () => void }): ReactNode {
  const recentCities = useExploreStore((state) => state.recentCities);

  function chooseCity(city: City): void {
    selectCity(city);
    onDone?.();
  }

  function choosePosition(): void {
    clearCity();
    onDone?.();
  }

  return (
    <>
      <CitySearch recentCities={recentCities} onSelect={chooseCity} />
      <PositionButton onLocate={choosePosition} />
    </>
  );
}
