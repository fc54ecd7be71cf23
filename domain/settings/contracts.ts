import { z } from 'zod';
import { defineContract } from '@/domain/core/contract';

/** Copies the caller's display name to their staff records and to the sessions that they teach. */
export const refreshStaffNameContract = defineContract({
  name: 'refreshStaffName',
  access: 'signedIn',
  input: z.object({}),
  output: z.null(),
});
