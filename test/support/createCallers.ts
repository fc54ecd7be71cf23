import { createAccount } from '@/dev/fixtures/auth';
import { createClub } from '@/dev/fixtures/business';
import { createMember } from '@/dev/fixtures/clients';
import { addStaffMember } from '@/dev/fixtures/staff';
import { inviteStaffContract, removeStaffContract } from '@/domain/staff/contracts';

/** Named by their relation to one club. `otherInstructor` is on its staff, but teaches no session. */
export const SIGNED_IN_KINDS = [
  'stranger',
  'member',
  'invited',
  'instructor',
  'otherInstructor',
  'manager',
  'owner',
  'removedStaff',
  'otherOwner',
  'moderator',
];

export const CALLER_KINDS = ['signedOut', ...SIGNED_IN_KINDS];

async function createAccountsByKind(backend, idSuffix) {
  const entries = SIGNED_IN_KINDS.map(async (kind) => {
    const userId = kind.toLowerCase() + idSuffix;
    const claims = kind === 'moderator' ? { moderator: true } : undefined;
    return [kind, await createAccount(backend, { userId, claims })];
  });
  return Object.fromEntries(await Promise.all(entries));
}

/**
 * Creates a club with the ID `club`, and one caller of each kind, whose user ID is that kind in
 * lower case. `idSuffix` is appended to these IDs. The club has the shape that scenarios accept.
 */
export async function createCallers(backend, { idSuffix = '', ...businessOverrides } = {}) {
  const businessId = `club${idSuffix}`;
  const callers = { signedOut: null, ...(await createAccountsByKind(backend, idSuffix)) };
  const { owner, manager, instructor, invited, removedStaff } = callers;

  const [{ business }, { client }] = await Promise.all([
    createClub(backend, { id: businessId, ...businessOverrides }, owner),
    createMember(backend, businessId, callers.member),
    createClub(backend, {}, callers.otherOwner),
    addStaffMember(backend, businessId, instructor, 'instructor'),
    addStaffMember(backend, businessId, callers.otherInstructor, 'instructor'),
    addStaffMember(backend, businessId, manager, 'manager'),
    addStaffMember(backend, businessId, removedStaff, 'manager'),
  ]);
  const invitation = { businessId, email: invited.email, role: 'manager' };
  await backend.call(owner, inviteStaffContract, invitation);
  const removal = { businessId, userId: removedStaff.userId, substituteId: null };
  await backend.call(owner, removeStaffContract, removal);

  return { callers, client, club: { businessId, business, owner, manager, instructor } };
}
