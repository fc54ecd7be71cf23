import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import type { RefusalCode } from '@/domain/core/codes';
import type { Contract, ContractOutput, ParsedInput } from '@/domain/core/contract';
import { Refusal } from '@/domain/core/refusal';
import type { StaffRole } from '@/domain/core/roles';
import { staffCollection, type StaffMember } from '@/domain/staff/schemas';
import type { ContextFor, PublicContext, StaffContext } from './context';
import { findDocument } from './documents';
import { authorizeRequest } from './guard';
import type { Ports } from './ports';
import { runUnitOfWork } from './transaction';
import type { UnitOfWork } from './unitOfWork';

export interface Callable {
  contract: Contract;
  handleRequest(request: CallableRequest<unknown>, ports: Ports): Promise<unknown>;
}

const STATUS_BY_REFUSAL: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  invalid_input: 'invalid-argument',
  rate_limited: 'resource-exhausted',
  timeout: 'aborted',
  unexpected: 'internal',
};

/** The gRPC statuses DEADLINE_EXCEEDED, ABORTED and UNAVAILABLE. */
const transientErrorSchema = z.object({ code: z.literal([4, 10, 14]) });

function classifyError(error: unknown, functionName: string): Refusal {
  if (error instanceof Refusal) return error;
  if (transientErrorSchema.safeParse(error).success) return new Refusal('timeout');
  logger.error(`Callable ${functionName} failed`, error);
  return new Refusal('unexpected');
}

/** Google's front end appends the peer address; earlier entries come from the client. */
function getIpAddress({ rawRequest }: CallableRequest<unknown>): string {
  const forwardedAddresses = String(rawRequest.headers['x-forwarded-for'] ?? '').split(',');
  return forwardedAddresses.at(-1)?.trim() || rawRequest.ip || 'unknown';
}

/** A lone surrogate, such as half of an emoji, has no UTF-8 form, so Firestore cannot store it. */
function hasLoneSurrogate(value: unknown): boolean {
  if (typeof value === 'string') return !value.isWellFormed();
  return typeof value === 'object' && value !== null && Object.values(value).some(hasLoneSurrogate);
}

function parseInput<C extends Contract>(contract: C, data: unknown): ParsedInput<C> {
  const input = contract.input.safeParse(data);
  if (!input.success) {
    throw new Refusal('invalid_input', { field: input.error.issues[0]?.path.join('.') ?? '' });
  }
  if (hasLoneSurrogate(input.data)) throw new Refusal('invalid_input', { field: '' });
  return input.data as ParsedInput<C>;
}

/** Gives `processRequest` its context, and turns every failure into a code. */
function createCallable(
  contract: Contract,
  processRequest: (request: CallableRequest<unknown>, context: PublicContext) => Promise<unknown>
): Callable {
  async function handleRequest(request: CallableRequest<unknown>, ports: Ports): Promise<unknown> {
    try {
      const context = { ...ports, functionName: contract.name, ipAddress: getIpAddress(request) };
      return await processRequest(request, context);
    } catch (error) {
      const { code, params, message } = classifyError(error, contract.name);
      throw new HttpsError(STATUS_BY_REFUSAL[code] ?? 'failed-precondition', message, {
        code,
        params,
      });
    }
  }

  return { contract, handleRequest };
}

/** Binds `handler` to `contract`: authorizes, validates, and turns every failure into a code. */
export function defineCallable<C extends Contract>(
  contract: C,
  handler: (input: ParsedInput<C>, context: ContextFor<C['access']>) => Promise<ContractOutput<C>>
): Callable {
  return createCallable(contract, async (request, publicContext) => {
    const context = await authorizeRequest(contract.access, request, publicContext, (staffId) =>
      findDocument(publicContext.db, staffCollection, staffId)
    );
    return handler(parseInput(contract, request.data), context as ContextFor<C['access']>);
  });
}

/**
 * Like `defineCallable`, for a staff call that is one latency-critical transaction. The guard reads
 * the staff record in the same round trip as the documents of `listPrefetchKeys`.
 */
export function defineTransactionalCallable<C extends Contract<StaffRole>>(
  contract: C,
  listPrefetchKeys: (input: ParsedInput<C>) => Parameters<UnitOfWork['prefetch']>[0],
  handler: (
    work: UnitOfWork,
    input: ParsedInput<C>,
    context: StaffContext
  ) => Promise<ContractOutput<C>>
): Callable {
  return createCallable(contract, (request, publicContext) =>
    runUnitOfWork(publicContext, async (work) => {
      async function findStaffMember(staffId: string): Promise<StaffMember | null> {
        // Invalid input is refused only after the guard has admitted the caller.
        const input = contract.input.safeParse(request.data);
        const prefetchKeys = input.success ? listPrefetchKeys(input.data as ParsedInput<C>) : [];
        await work.prefetch([[staffCollection, staffId], ...prefetchKeys]);
        return work.find(staffCollection, staffId);
      }

      const context = await authorizeRequest(
        contract.access,
        request,
        publicContext,
        findStaffMember
      );
      return handler(work, parseInput(contract, request.data), context as StaffContext);
    })
  );
}
