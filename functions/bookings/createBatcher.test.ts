import { createBatcher } from './createBatcher';

async function doubleNumbers(_context, numbers) {
  return numbers.map((number) => ({ status: 'fulfilled', value: 2 * number }));
}

test('requests are batched by key, up to the maximum size', async () => {
  const processBatch = jest.fn(doubleNumbers);
  const submitRequest = createBatcher(2, processBatch);

  const results = ['a', 'a', 'b', 'a'].map((key, index) => submitRequest(null, key, index));

  expect(await Promise.all(results)).toEqual([0, 2, 4, 6]);
  expect(processBatch.mock.calls.map(([, batch]) => batch).sort()).toEqual([[0, 1], [2], [3]]);
});

test('a failed batch does not affect the next', async () => {
  const processBatch = jest.fn(doubleNumbers).mockRejectedValueOnce(new Error('Batch failed'));
  const submitRequest = createBatcher(1, processBatch);

  const results = [1, 2].map((number) => submitRequest(null, 'key', number));

  expect(await Promise.allSettled(results)).toMatchObject([{ status: 'rejected' }, { value: 4 }]);
});
