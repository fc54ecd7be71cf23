import { minBy } from 'es-toolkit/array';
import { z } from 'zod';
import { getDistanceKm, type Coordinates } from '@/domain/business/coordinates';
import type { Locale } from '@/domain/core/locale';
import { normalizeText } from '@/domain/core/text';

const MAX_RESULT_COUNT = 8;

const cityFileSchema = z.object({
  credit: z.string(),
  countries: z.record(z.string(), z.object({ en: z.string(), es: z.string() })),
  /** Country code, latitude, longitude and names (English, Spanish, others), largest city first. */
  cities: z.array(z.tuple([z.string(), z.number(), z.number()], z.string())),
});
export type CityFile = z.infer<typeof cityFileSchema>;

export interface City extends Coordinates {
  id: string;
  name: Record<Locale, string>;
  countryName: Record<Locale, string>;
  searchNames: string[];
}

function normalizeCityName(name: string): string {
  return normalizeText(name.replace(/[-/'’.,]/g, ' '));
}

export function parseCityFile(content: unknown): City[] {
  const { countries, cities } = cityFileSchema.parse(content);
  return cities.map(([country, lat, lng, ...names]) => {
    const [en = '', es = en] = names;
    return {
      id: `${en}/${lat}/${lng}`,
      name: { en, es },
      countryName: countries[country] ?? { en: country, es: country },
      searchNames: names.map(normalizeCityName),
      lat,
      lng,
    };
  });
}

/** Ranks whole names, then starts of names, then starts of words; each group keeps its order. */
export function searchCities(cities: City[], searchText: string): City[] {
  const term = normalizeCityName(searchText);
  if (term === '') return [];
  const matches = cities.filter((city) =>
    city.searchNames.some((name) => ` ${name}`.includes(` ${term}`))
  );
  const rankedMatches = new Set([
    ...matches.filter((city) => city.searchNames.includes(term)),
    ...matches.filter((city) => city.searchNames.some((name) => name.startsWith(term))),
    ...matches,
  ]);
  return [...rankedMatches].slice(0, MAX_RESULT_COUNT);
}

export function findNearestCity(cities: City[], coordinates: Coordinates): City | undefined {
  return minBy(cities, (city) => getDistanceKm(city, coordinates));
}
