import { businessDetailsSchema } from './details';

test.each([
  ['Europe/Madrid', true],
  ['Europe/Unlisted', false],
])('the entered time zone %s is valid: %p', (timeZone, expected) => {
  expect(businessDetailsSchema.shape.timeZone.safeParse(timeZone).success).toBe(expected);
});
