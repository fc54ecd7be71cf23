import { createAccount } from '@/dev/fixtures/auth';
import { imageCollection } from '@/domain/images/schemas';
import { deleteAccountContract } from '@/domain/settings/contracts';
import { pendingDeletionCollection } from '@/functions/settings/completeDeletion';
import { resumeAccountDeletions } from '@/functions/settings/deleteAccount';
import { interruptAfterCommits } from '@/test/support/interruptAfterCommits';
import { listCollectionsContaining } from '@/test/support/listCollectionsContaining';
import { setUpBackend } from '@/test/support/setUpBackend';
import { createAccountData } from './createAccountData';

const ACCOUNT = {
  userId: 'user-to-delete',
  displayName: 'Zúñiga Quixley',
  email: 'xylo.wyvern@example.com',
  phone: '+34 600 987 654',
};
/** Parts of the name and address, since search fields store prefixes. */
const PERSONAL_TEXTS = [ACCOUNT.userId, 'zuñ', 'quix', 'xylo', '600987654', ACCOUNT.phone];

const backend = setUpBackend();

beforeEach(async () => {
  await createAccount(backend, ACCOUNT);
  await createAccountData(backend, ACCOUNT);
});

function deleteAccount() {
  return backend.call(ACCOUNT, deleteAccountContract, {});
}

async function expectNoPersonalData() {
  const { users } = await backend.auth.getUsers([
    { uid: ACCOUNT.userId },
    { email: ACCOUNT.email },
  ]);
  expect(users).toEqual([]);
  expect(await listCollectionsContaining(backend, PERSONAL_TEXTS)).toEqual([]);
  expect(await backend.listDocuments(imageCollection)).toEqual([]);
}

test('no ID, name, email or phone remains of a user who has used every feature', async () => {
  expect((await listCollectionsContaining(backend, PERSONAL_TEXTS)).length).toBeGreaterThanOrEqual(
    36
  );

  await deleteAccount();

  await expectNoPersonalData();
});

test('the job completes a deletion that is interrupted again and again', async () => {
  await interruptAfterCommits(backend, 1, deleteAccount);
  expect(await backend.listDocuments(pendingDeletionCollection)).toHaveLength(1);

  let commitCount = 1;
  const runJob = () => resumeAccountDeletions.run(backend);
  while (await interruptAfterCommits(backend, commitCount, runJob)) commitCount += 2;

  await expectNoPersonalData();
});
