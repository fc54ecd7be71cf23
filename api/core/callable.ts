import { httpsCallable } from 'firebase/functions';
import type { Contract, ContractInput, ContractOutput } from '@/domain/core/contract';
import { runRequest } from './errors';
import { getServices } from './services';

const CALL_TIMEOUT_MS = 60_000;

export function callFunction<C extends Contract>(
  contract: C,
  input: ContractInput<C>
): Promise<ContractOutput<C>> {
  return runRequest(contract.name, async () => {
    const { functions } = getServices().firebase;
    const sendCall = httpsCallable(functions, contract.name, { timeout: CALL_TIMEOUT_MS });
    const { data } = await sendCall(input);
    return contract.output.parse(data) as ContractOutput<C>;
  });
}
