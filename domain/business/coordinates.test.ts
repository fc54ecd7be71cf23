import fc from 'fast-check';
import { formatCoordinates, parseCoordinates } from './coordinates';

test.each([
  '40.4168, -3.7038',
  '40.4168,-3.7038',
  '  40.4168   -3.7038\n',
  '(40.4168, −3.7038)',
  '40,4168, -3,7038',
  '40,4168;-3,7038',
  'lat: 40.4168, lng: -3.7038',
  'Latitud 40,4168 Longitud -3,7038',
  '40.4168° N, 3.7038° W',
  '40,4168º N 3,7038º O',
  'N 40.4168 W 3.7038',
  `40°25'00.5"N 3°42'13.7"W`,
  '40° 25′ 00.5″ N, 3° 42′ 13.7″ W',
  `N40° 25.008' W3° 42.228'`,
  'https://www.google.com/maps/@40.4168,-3.7038,17z',
  'https://www.google.com/maps/place/Sol/@41.1,-3.1,9z/data=!3m1!8m2!3d40.4168!4d-3.7038!16s',
  'https://www.google.com/maps/search/?api=1&query=40.4168%2C-3.7038',
  'https://maps.apple.com/?ll=40.4168,-3.7038&q=Sol',
  'https://www.openstreetmap.org/#map=17/40.4168/-3.7038',
  'geo:40.4168,-3.7038',
])('parses %s', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(40.4168, 4),
    lng: expect.closeTo(-3.7038, 4),
  });
});

test.each(['', 'Madrid', '40.4168', '40,41', '91, 0', '0, 181', 'https://maps.app.goo.gl/a1B2c3'])(
  'rejects "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  }
);

test('keeps the sign of an angle below one degree', () => {
  expect(parseCoordinates(`39°30' -0°30'`)).toEqual({ lat: 39.5, lng: -0.5 });
});

test('parses its own format', () => {
  const buildAngles = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(buildAngles(90), buildAngles(180), (lat, lng) => {
      expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({
        lat: expect.closeTo(lat, 4),
        lng: expect.closeTo(lng, 4),
      });
    }),
    { seed: 1 }
  );
});
