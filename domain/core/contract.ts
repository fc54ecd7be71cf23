import type { z } from 'zod';
import type { StaffRole } from './roles';

export const FUNCTIONS_REGION = 'europe-west1';

/** Who may call. A staff role is the minimum role in the business named by `input.businessId`. */
export type Access = 'public' | 'signedIn' | 'moderator' | StaffRole;

/** Describes one callable function for both the app and the server. */
export interface Contract<
  A extends Access = Access,
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  name: string;
  access: A;
  input: Input;
  output: Output;
}

export type ContractInput<C extends Contract> = z.input<C['input']>;
export type ParsedInput<C extends Contract> = z.output<C['input']>;
export type ContractOutput<C extends Contract> = z.output<C['output']>;

type InputSchema<A extends Access> = A extends StaffRole
  ? z.ZodType<{ businessId: string }>
  : z.ZodType;

export function defineContract<
  A extends Access,
  Input extends InputSchema<A>,
  Output extends z.ZodType,
>(contract: Contract<A, Input, Output>): Contract<A, Input, Output> {
  return contract;
}
