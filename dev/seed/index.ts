import { createAccount } from '@/dev/fixtures/auth';
import { userCollection } from '@/domain/auth/schemas';
import { findDocument } from '@/functions/core/documents';
import type { Ports } from '@/functions/core/ports';
import { seedBookings } from './bookings';
import { seedBusinesses } from './businesses';
import { seedClients } from './clients';
import { seedCommunity } from './community';
import { TEST_LOGINS } from './logins';
import { seedMemberships } from './memberships';
import { seedNutrition } from './nutrition';
import { seedTraining } from './training';

const SEED_STEPS = [
  seedTraining,
  seedNutrition,
  seedBusinesses,
  seedClients,
  seedMemberships,
  seedBookings,
  seedCommunity,
];

/** Fills an empty database with sample data dated from today. */
export async function seedOnce(ports: Ports): Promise<void> {
  if (await findDocument(ports.db, userCollection, TEST_LOGINS.member.userId)) return;

  const portsWithoutMail = { ...ports, mailer: { sendMail: async () => {} } };
  for (const login of Object.values(TEST_LOGINS)) await createAccount(ports, login);
  for (const runStep of SEED_STEPS) await runStep(portsWithoutMail);
}
