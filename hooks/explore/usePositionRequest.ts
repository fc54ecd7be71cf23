import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Coordinates } from '@/domain/business/coordinates';
import { requestPrecisePosition, type PositionFailure } from '@/utility/position';

export const POSITION_QUERY_KEY = ['position'];

interface PositionRequest {
  requestPosition(): Promise<Coordinates | null>;
  isPending: boolean;
  failure: PositionFailure | null;
}

export function usePositionRequest(): PositionRequest {
  const queryClient = useQueryClient();
  const { mutateAsync, isPending, data } = useMutation({
    mutationFn: requestPrecisePosition,
    onSuccess: (result) => queryClient.setQueryData(POSITION_QUERY_KEY, result),
  });
  return {
    requestPosition: async () => (await mutateAsync()).coordinates,
    isPending,
    failure: data?.failure ?? null,
  };
}
