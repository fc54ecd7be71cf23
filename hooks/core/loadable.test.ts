import { Refusal } from '@/domain/core/refusal';
import { toLoadable } from './loadable';

test('cached data is kept when a refetch fails without a connection', () => {
  expect(toLoadable({ data: ['Ana'], error: new Refusal('offline') }).data).toEqual(['Ana']);
});

test.each([false, true])(
  'cached data is withheld after a forbidden refetch, with isFetching %p',
  (isFetching) => {
    const result = { data: ['Ana'], error: new Refusal('forbidden'), isFetching };

    expect(toLoadable(result).data).toBeUndefined();
  }
);
