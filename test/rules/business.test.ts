import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, updateDoc } from 'firebase/firestore';
import { createAccount } from '@/dev/fixtures/auth';
import { createClub } from '@/dev/fixtures/business';
import { createSession } from '@/dev/fixtures/catalogue';
import { setUpBackend } from '@/test/support/setUpBackend';
import { setUpRules } from '@/test/support/setUpRules';

const backend = setUpBackend();
const connectAs = setUpRules();

test('any signed-in user reads a session', async () => {
  const session = await createSession(backend, 'club');
  const db = connectAs(await createAccount(backend));

  await assertSucceeds(getDoc(doc(db, 'sessions', session.id)));
});

test('an owner cannot enable payouts from a device', async () => {
  const { business, owner } = await createClub(backend, { payoutsEnabled: false });

  await assertFails(
    updateDoc(doc(connectAs(owner), 'businesses', business.id), { payoutsEnabled: true })
  );
});

test('an owner cannot change a seat count from a device', async () => {
  const { business, owner } = await createClub(backend);
  const session = await createSession(backend, business.id, { bookedCount: 3 });

  await assertFails(updateDoc(doc(connectAs(owner), 'sessions', session.id), { bookedCount: 0 }));
});
