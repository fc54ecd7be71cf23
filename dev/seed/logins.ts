import type { Account } from '@/dev/fixtures/auth';

export const TEST_LOGINS = {
  member: { userId: 'seed-member', email: 'member@example.com', displayName: 'Marta Member' },
  owner: { userId: 'seed-owner', email: 'owner@example.com', displayName: 'Olivia Owner' },
  manager: { userId: 'seed-manager', email: 'manager@example.com', displayName: 'Mario Manager' },
  instructor: {
    userId: 'seed-instructor',
    email: 'instructor@example.com',
    displayName: 'Inés Instructor',
  },
  moderator: {
    userId: 'seed-moderator',
    email: 'moderator@example.com',
    displayName: 'Max Moderator',
    claims: { moderator: true },
  },
} satisfies Record<string, Account>;

/** The club at which the owner, manager and instructor logins work. */
export const MAIN_BUSINESS_ID = 'seed-club';
