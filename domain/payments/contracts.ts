import { z } from 'zod';
import { defineContract } from '@/domain/core/contract';
import { idSchema } from '@/domain/core/fields';

export const connectPayoutsContract = defineContract({
  name: 'connectPayouts',
  access: 'owner',
  input: z.object({ businessId: idSchema }),
  output: z.null(),
});

export const settleDeskRefundContract = defineContract({
  name: 'settleDeskRefund',
  access: 'manager',
  input: z.object({ businessId: idSchema, refundId: idSchema }),
  output: z.null(),
});
