import { hashKey } from '@tanstack/react-query';
import { xor } from 'es-toolkit/array';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { callFunction } from '@/api/core/callable';
import type { Contract, ContractInput, ContractOutput } from '@/domain/core/contract';
import { MINUTE_MS } from '@/domain/core/time';
import { createId } from '@/utility/createId';
import { createAccountStore } from './createAccountStore';

/** This long after its last attempt, an identical request is a new one and not a retry. */
const RETRY_WINDOW_MS = 30 * MINUTE_MS;

type WithoutRequestId<Input> = Input extends unknown ? Omit<Input, 'requestId'> : never;

export type RequestInput<C extends Contract> = WithoutRequestId<ContractInput<C>>;

interface UnconfirmedRequest {
  /** The hash of the function's name and input, which may hold images and personal data. */
  inputHash: string;
  requestId: string;
  targetIds: string[];
  expiresAt: number;
}

const useRequestStore = createAccountStore<{ requests: UnconfirmedRequest[] }>({
  name: 'requests',
  version: 1,
  initialState: { requests: [] },
  isSharedBetweenTabs: true,
});

function listUnconfirmedRequests(): UnconfirmedRequest[] {
  return useRequestStore.getState().requests.filter(({ expiresAt }) => expiresAt > Date.now());
}

function listOtherRequests(inputHash: string): UnconfirmedRequest[] {
  return listUnconfirmedRequests().filter((request) => request.inputHash !== inputHash);
}

/** Lists the documents that a request acts on. Its business is left out, since all share that. */
function listTargetIds(input: object): string[] {
  return Object.entries(input).flatMap(([field, value]: [string, unknown]) =>
    field.endsWith('Id') && field !== 'businessId' && typeof value === 'string' ? [value] : []
  );
}

/** Records an attempt, and returns the ID of the earlier attempt with `inputHash`, or a new ID. */
function recordAttempt(inputHash: string, targetIds: string[]): string {
  const earlierAttempt = listUnconfirmedRequests().find(
    (request) => request.inputHash === inputHash
  );
  const requestId = earlierAttempt?.requestId ?? createId();
  const attempt = { inputHash, requestId, targetIds, expiresAt: Date.now() + RETRY_WINDOW_MS };
  useRequestStore.setState({ requests: [...listOtherRequests(inputHash), attempt] });
  return requestId;
}

function hasSameTargets(request: UnconfirmedRequest, targetIds: string[]): boolean {
  return targetIds.length > 0 && xor(request.targetIds, targetIds).length === 0;
}

/** Also ends the other requests for the same targets: leaving again after a rejoin is no retry. */
function recordSuccess(inputHash: string, targetIds: string[]): void {
  const requests = listOtherRequests(inputHash).filter(
    (request) => !hasSameTargets(request, targetIds)
  );
  useRequestStore.setState({ requests });
}

/**
 * Calls a function with a `requestId` that the same input repeats until a call has succeeded. So a
 * double tap, or a retry after a lost reply, applies once, also after a restart of the app.
 */
export async function callFunctionOnce<C extends Contract>(
  contract: C,
  input: RequestInput<C>
): Promise<ContractOutput<C>> {
  const requestText = hashKey([contract.name, input]);
  const inputHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, requestText);
  const targetIds = listTargetIds(input);
  const requestId = recordAttempt(inputHash, targetIds);
  const output = await callFunction(contract, { ...input, requestId } as ContractInput<C>);
  recordSuccess(inputHash, targetIds);
  return output;
}
