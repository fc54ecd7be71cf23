import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, setDoc, updateDoc } from 'firebase/firestore';
import { createAccount } from '@/dev/fixtures/auth';
import { setUpBackend } from '@/test/support/setUpBackend';
import { setUpRules } from '@/test/support/setUpRules';

const ANA = { userId: 'ana', email: 'ana@example.com' };
const PROFILE = {
  id: 'ana',
  displayName: 'Ana',
  searchName: 'ana',
  avatarUrl: null,
  units: 'metric',
  locale: 'es',
  createdAt: 1,
};

const backend = setUpBackend();
const connectAs = setUpRules();

test('a user creates their own profile', () =>
  assertSucceeds(setDoc(doc(connectAs(ANA), 'users/ana'), PROFILE)));

test.each([
  ['a blank name', { displayName: '  ' }],
  ['a name of 61 characters', { displayName: 'a'.repeat(61) }],
  ['unknown units', { units: 'stone' }],
  ['an email address', { email: ANA.email }],
  ['an avatar', { avatarUrl: 'image' }],
])('a new profile with %s is refused', (_, fields) =>
  assertFails(setDoc(doc(connectAs(ANA), 'users/ana'), { ...PROFILE, ...fields }))
);

test.each([[{ avatarUrl: 'image' }], [{ createdAt: 2 }]])(
  'a device cannot set %j',
  async (changes) => {
    await createAccount(backend, ANA);

    await assertFails(updateDoc(doc(connectAs(ANA), 'users/ana'), changes));
  }
);

test('a user stores a single notification switch', () =>
  assertSucceeds(
    setDoc(doc(connectAs(ANA), 'preferences/ana'), { id: 'ana', noticeEmails: false })
  ));

test('a notification switch must be a boolean', () =>
  assertFails(setDoc(doc(connectAs(ANA), 'preferences/ana'), { id: 'ana', noticeEmails: 'no' })));
