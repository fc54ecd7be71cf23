import type { City } from '@/domain/explore/cities';
import { createAccountStore } from './createAccountStore';

const MAX_RECENT_CITIES = 4;

interface ExploreState {
  /** Null when searching around the device's position, which is never stored. */
  city: City | null;
  recentCities: City[];
}

export const useExploreStore = createAccountStore<ExploreState>({
  name: 'explore',
  version: 1,
  initialState: { city: null, recentCities: [] },
});

export function selectCity(city: City): void {
  useExploreStore.setState(({ recentCities }) => {
    const otherCities = recentCities.filter(({ id }) => id !== city.id);
    return { city, recentCities: [city, ...otherCities].slice(0, MAX_RECENT_CITIES) };
  });
}

export function clearCity(): void {
  useExploreStore.setState({ city: null });
}
