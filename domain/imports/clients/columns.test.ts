import { inferClientColumns } from './columns';

test.each([
  ['Number of credits', 'creditsLeft'],
  ['Total credits remaining', 'creditsLeft'],
  ['Número de sesiones restantes', 'creditsLeft'],
  ['Tipo de cuota', 'plan'],
  ['Valid through', 'expiry'],
  ['Apellido materno', 'secondLastName'],
  ['Home phone', 'phone'],
])('%j is the column for %s', (title, field) => {
  expect(inferClientColumns([title])).toEqual({ [field]: 0 });
});

test.each([
  'Mailing address',
  'Emails allowed',
  'Phone type',
  'Auto renew',
  'Amount remaining',
  'Days left',
  'Total credits',
  'Credits used',
])('%j is not imported', (title) => {
  expect(inferClientColumns([title])).toEqual({});
});

test('a mobile number is preferred to a home number', () => {
  expect(inferClientColumns(['Home phone', 'Mobile phone'])).toEqual({ phone: 1 });
});
