import { z } from 'zod';
import { seatTargetSchema } from '@/domain/bookings/contracts';
import { bookingSchema, qrTokenSchema } from '@/domain/bookings/schemas';
import { defineContract } from '@/domain/core/contract';
import { idSchema } from '@/domain/core/fields';
import { deskPaymentSchema } from '@/domain/payments/schemas';
import { ATTENDANCE_STATUSES, SCAN_VERDICTS } from './attendance';

/** The capacity of the largest QR code. */
const MAX_SCANNED_LENGTH = 7089;

const scanResultSchema = z.object({
  verdict: z.enum(SCAN_VERDICTS),
  /** Null unless the caller may see the booking. */
  booking: bookingSchema.nullable(),
});
export type ScanResult = z.infer<typeof scanResultSchema>;

export const checkInContract = defineContract({
  name: 'checkIn',
  access: 'instructor',
  input: z.object({ businessId: idSchema, qrToken: z.string().trim().max(MAX_SCANNED_LENGTH) }),
  output: scanResultSchema,
});

export const setAttendanceContract = defineContract({
  name: 'setAttendance',
  access: 'instructor',
  input: z.object({
    businessId: idSchema,
    bookingId: idSchema,
    status: z.enum(ATTENDANCE_STATUSES),
  }),
  output: bookingSchema,
});

export const markRemainingNoShowsContract = defineContract({
  name: 'markRemainingNoShows',
  access: 'instructor',
  input: z.object({ businessId: idSchema, sessionId: idSchema }),
  output: z.null(),
});

export const cancelClientBookingContract = defineContract({
  name: 'cancelClientBooking',
  access: 'instructor',
  input: z.object({
    businessId: idSchema,
    bookingId: idSchema,
    /** Refunds after the deadline too. It requires a manager. */
    waivesLateLoss: z.boolean(),
  }),
  output: bookingSchema,
});

/** Books a client at the desk, and checks them in if check-in has opened. */
export const bookWalkInContract = defineContract({
  name: 'bookWalkIn',
  access: 'manager',
  input: z.object({
    businessId: idSchema,
    clientId: idSchema,
    target: seatTargetSchema,
    payWith: deskPaymentSchema,
    qrToken: qrTokenSchema,
  }),
  output: bookingSchema,
});
