import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Contract, ContractOutput } from '@/domain/core/contract';
import { Refusal, toRefusal } from '@/domain/core/refusal';
import { callFunctionOnce, type RequestInput } from '@/store/requests';
import { reportError } from '@/utility/crashReports';

export type Outcome<T> = { ok: true; data: T } | { ok: false; error: Refusal };

export interface ActionState {
  isPending: boolean;
  error: Refusal | null;
}

/** A change that the user starts. `run` never rejects: the screen decides from the outcome. */
export interface Action<Input, Output> extends ActionState {
  run(input: Input): Promise<Outcome<Output>>;
  reset(): void;
}

export function useAction<Input = void, Output = void>(
  perform: (input: Input) => Promise<Output>
): Action<Input, Output> {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: (input: Input) => perform(input),
    onSuccess: () => void queryClient.invalidateQueries(),
  });

  async function run(input: Input): Promise<Outcome<Output>> {
    try {
      return { ok: true, data: await mutation.mutateAsync(input) };
    } catch (error) {
      if (!(error instanceof Refusal)) reportError(error, 'run action');
      return { ok: false, error: toRefusal(error) };
    }
  }

  return {
    run,
    isPending: mutation.isPending,
    error: mutation.error && toRefusal(mutation.error),
    reset: mutation.reset,
  };
}

/** An action that calls a function. A double tap or a retry after a lost reply applies once. */
export function useCallable<C extends Contract>(
  contract: C
): Action<RequestInput<C>, ContractOutput<C>> {
  return useAction((input: RequestInput<C>) => callFunctionOnce(contract, input));
}
