import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { callFunction } from '@/api/core/callable';
import type { Contract, ContractInput, ContractOutput } from '@/domain/core/contract';
import { isRefusal, Refusal, toRefusal } from '@/domain/core/refusal';
import { reportError } from '@/utility/crashReports';
import { createId } from '@/utility/createId';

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

type WithoutRequestId<Input> = Input extends unknown ? Omit<Input, 'requestId'> : never;

type CallableAction<C extends Contract> = Action<
  WithoutRequestId<ContractInput<C>>,
  ContractOutput<C>
>;

/**
 * An action that calls a function. It supplies `requestId`, and repeats it for the same input
 * until the server has answered, so that a double tap or a retry after a timeout applies once.
 */
export function useCallable<C extends Contract>(contract: C): CallableAction<C> {
  const unansweredRequestIds = useRef(new Map<string, string>());

  return useAction(async (input: WithoutRequestId<ContractInput<C>>) => {
    const inputHash = hashKey([input]);
    const requestId = unansweredRequestIds.current.get(inputHash) ?? createId();
    unansweredRequestIds.current.set(inputHash, requestId);
    try {
      const output = await callFunction(contract, { ...input, requestId } as ContractInput<C>);
      unansweredRequestIds.current.delete(inputHash);
      return output;
    } catch (error) {
      const mayHaveSucceeded = isRefusal(error, 'timeout', 'offline', 'unexpected');
      if (!mayHaveSucceeded) unansweredRequestIds.current.delete(inputHash);
      throw error;
    }
  });
}
