import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createAccount } from '@/dev/fixtures/auth';
import { createImage } from '@/dev/fixtures/images';
import { setUpBackend } from '../support/setUpBackend';
import { setUpRules } from '../support/setUpRules';

const backend = setUpBackend();
const connectAs = setUpRules();

test.each(['user', 'business'])(
  'the image of a %s is readable only when signed in',
  async (parentType) => {
    const reference = await createImage(backend, { parentType, parentId: 'parent' });

    await assertSucceeds(
      connectAs(await createAccount(backend))
        .doc(reference)
        .get()
    );
    await assertFails(connectAs(null).doc(reference).get());
  }
);

test("a user cannot set another's image as their avatar, which would let them delete it", async () => {
  const account = await createAccount(backend);
  const avatarUrl = await createImage(backend, { parentType: 'user', parentId: 'other-user' });

  await assertFails(connectAs(account).doc(`users/${account.userId}`).update({ avatarUrl }));
});
