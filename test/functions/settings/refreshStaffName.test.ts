import { createClub } from '@/dev/fixtures/business';
import { createSession } from '@/dev/fixtures/catalogue';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { refreshStaffNameContract } from '@/domain/settings/contracts';
import { staffCollection } from '@/domain/staff/schemas';
import { setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();

async function renameAccount(account, displayName) {
  await backend.db.doc(`users/${account.userId}`).update({ displayName });
  await backend.call(account, refreshStaffNameContract, {});
}

test('a new name reaches the staff record', async () => {
  const { owner } = await createClub(backend);

  await renameAccount(owner, 'Ana Ruiz');

  expect(await backend.listDocuments(staffCollection)).toMatchObject([{ displayName: 'Ana Ruiz' }]);
});

test("a new name reaches only the user's own sessions", async () => {
  const { business, owner } = await createClub(backend);
  const { id } = await createSession(backend, business.id, { instructorId: owner.userId });
  await createSession(backend, business.id, { instructorId: 'another-instructor' });

  await renameAccount(owner, 'Ana Ruiz');

  const sessions = await backend.listDocuments(sessionCollection, { instructorName: 'Ana Ruiz' });
  expect(sessions).toMatchObject([{ id }]);
});
