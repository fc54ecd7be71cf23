import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { CoachModel } from '@/functions/coach/model';
import type { Mailer } from '@/functions/mail/mailer';
import type { PaymentGateway } from '@/functions/payments/gateway';

interface Clock {
  now(): number;
}

/** Everything outside the process that the functions depend on. An entry point supplies it. */
export interface Ports {
  db: Firestore;
  auth: Auth;
  clock: Clock;
  mailer: Mailer;
  /** Null when no payment vendor is configured. */
  gateway: PaymentGateway | null;
  /** Null when no model server is configured. */
  coachModel: CoachModel | null;
  /** The number of partitions, such as businesses, that a job may process at once against `db`. */
  jobConcurrency: number;
}
