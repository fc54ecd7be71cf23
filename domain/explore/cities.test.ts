import cityFile from '@/assets/cities.json';
import { findNearestCity, parseCityFile, searchCities } from './cities';

const cities = parseCityFile(cityFile);

test.each([
  ['madrid', 'Madrid', 'Spain'],
  ['  MALAGA ', 'Málaga', 'Spain'],
  ['Sevilla', 'Seville', 'Spain'],
  ['seville', 'Seville', 'Spain'],
  ['la coruna', 'A Coruña', 'Spain'],
  ['Donostia', 'San Sebastián', 'Spain'],
  ['hospitalet', "L'Hospitalet de Llobregat", 'Spain'],
  ['Londres', 'London', 'United Kingdom'],
  ['nueva york', 'New York', 'United States'],
  ['Cologne', 'Cologne', 'Germany'],
  ['lodz', 'Łódź', 'Poland'],
])('"%s" finds %s first', (searchText, name, countryName) => {
  expect(searchCities(cities, searchText)[0]).toMatchObject({
    name: { en: name },
    countryName: { en: countryName },
  });
});

test('a whole name ranks above a larger city that only starts with it', () => {
  const names = searchCities(cities, 'porto').map((city) => city.name.en);

  expect(names.slice(0, 2)).toEqual(['Porto', 'Porto Alegre']);
});

test('blank text matches nothing', () => {
  expect(searchCities(cities, ' ')).toEqual([]);
});

test('finds the city nearest to a pin', () => {
  expect(findNearestCity(cities, { lat: 37.3833, lng: -5.99 }).name.es).toBe('Sevilla');
});
