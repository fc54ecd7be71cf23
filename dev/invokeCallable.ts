import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import type { Contract, ContractInput, ContractOutput } from '@/domain/core/contract';
import { Refusal, refusalDetailsSchema } from '@/domain/core/refusal';
import { createId } from '@/functions/core/documents';
import type { Ports } from '@/functions/core/ports';
import { callables } from '@/functions/registry';

export interface CallerIdentity {
  userId: string;
  email: string;
  /** Custom claims, such as `moderator`. */
  claims?: Record<string, unknown>;
}

type OptionalRequestId<Input> = Input extends unknown
  ? Omit<Input, 'requestId'> & { requestId?: string }
  : never;

export type InvocationInput<C extends Contract> = OptionalRequestId<ContractInput<C>>;

/** The callable protocol sends undefined as null. */
function serializeLikeSdk(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value, (_, field: unknown) => field ?? null));
}

/** Runs a callable in this process as `caller`, through its guard and validation. */
export async function invokeCallable<C extends Contract>(
  ports: Ports,
  caller: CallerIdentity | null,
  contract: C,
  input: InvocationInput<C>,
  ipAddress = '127.0.0.1'
): Promise<ContractOutput<C>> {
  const callable = callables.find((candidate) => candidate.contract.name === contract.name);
  if (!callable) throw new Error(`Callable ${contract.name} is not registered`);

  const request = {
    data: serializeLikeSdk({ requestId: createId(), ...input }),
    auth: caller && {
      uid: caller.userId,
      token: { email: caller.email, email_verified: true, ...caller.claims },
    },
    rawRequest: { headers: {}, ip: ipAddress },
  };
  try {
    const output = await callable.handleRequest(request as CallableRequest<unknown>, ports);
    return contract.output.parse(serializeLikeSdk(output)) as ContractOutput<C>;
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    const { code, params } = refusalDetailsSchema.parse(error.details);
    throw new Refusal(code, params);
  }
}

/** Returns ports whose clock stands at `timestamp`, to create history through real functions. */
export function freezeClock<P extends Ports>(ports: P, timestamp: number): P {
  return { ...ports, clock: { now: () => timestamp } };
}
