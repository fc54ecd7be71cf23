import { buildAxisTicks, createScale } from './chartScale';

test.each([
  [
    [42, 61.3],
    [40, 45, 50, 55, 60, 65],
  ],
  [
    [71.2, 71.8],
    [71, 72],
  ],
  [[80], [80, 81]],
  [
    [1250, 4100],
    [1000, 2000, 3000, 4000, 5000],
  ],
])('the values %j get the ticks %j', (values, expectedTicks) => {
  expect(buildAxisTicks(values)).toEqual(expectedTicks);
});

test('a single value is drawn in the middle', () => {
  expect(createScale([7], 0, 100)(7)).toBe(50);
});
