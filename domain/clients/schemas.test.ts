import { clientDetailsSchema } from './schemas';

const DETAILS = { name: 'Ana Soto', email: null, phone: null, tags: [] };

test('stray spaces and case give the same details as clean input', () => {
  const details = { name: ' Ana   Soto ', email: ' Ana@Example.com ', phone: ' ', tags: [' VIP '] };

  expect(clientDetailsSchema.parse(details)).toEqual({
    ...DETAILS,
    email: 'ana@example.com',
    tags: ['VIP'],
  });
});

test.each([{ name: ' ' }, { email: 'ana@' }, { phone: 'call me' }, { phone: '12' }])(
  '%j is rejected',
  (invalidField) => {
    expect(clientDetailsSchema.safeParse({ ...DETAILS, ...invalidField }).success).toBe(false);
  }
);
