import { QueryClient } from '@tanstack/react-query';
import { SECOND_MS } from '@/domain/core/time';

// Offline requests must fail with "Needs connection", not pause and run later unannounced.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      staleTime: 15 * SECOND_MS,
    },
    mutations: { networkMode: 'always' },
  },
});
