import { useQuery } from '@tanstack/react-query';
import { parseCityFile, type City } from '@/domain/explore/cities';
import { toLoadable, type Loadable } from '@/hooks/core/loadable';

async function loadCities(): Promise<City[]> {
  const { default: content } = await import('@/assets/cities.json');
  return parseCityFile(content);
}

/** Loads the bundled cities on first use, which keeps them out of the web app's first download. */
export function useCities(): Loadable<City[]> {
  return toLoadable(useQuery({ queryKey: ['cities'], queryFn: loadCities, staleTime: 'static' }));
}
