import { readFixture } from '@/test/support/importFiles';
import { readGpx } from './readGpx';

const gpx = readFixture('run.gpx');

test('distance leaves out the jump between segments', () => {
  expect(readGpx(gpx, 'utc').distanceKm).toBeCloseTo(2, 2);
});

test('moving time leaves out stops and pauses', () => {
  expect(readGpx(gpx, 'utc')).toMatchObject({ durationSeconds: 1500, movingSeconds: 600 });
});

test("the file's offset decides the local date", () => {
  expect(readGpx(gpx, 'America/New_York')).toMatchObject({
    date: '2026-10-05',
    utcOffsetMinutes: 120,
  });
});

test('the name is read without XML escapes', () => {
  expect(readGpx(gpx, 'utc').name).toBe('Río & park');
});

test.each([
  ['<type>9</type>', 'running'],
  ['<type>road_biking</type>', 'cycling'],
  ['', 'other'],
])('%j is the sport %s', (typeElement, sport) => {
  expect(readGpx(gpx.replace('<type>9</type>', typeElement), 'utc').sportType).toBe(sport);
});

test.each([
  ['a truncated file', gpx.slice(0, 400), 'import_invalid_gpx'],
  ['another kind of XML', '<html><body/></html>', 'import_invalid_gpx'],
  ['a planned route', gpx.replace(/<time>.*?<\/time>/g, ''), 'import_gpx_without_times'],
])('%s is refused', (_, text, code) => {
  expect(() => readGpx(text, 'utc')).toThrow(code);
});
