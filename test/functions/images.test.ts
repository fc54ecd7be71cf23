import { createAccount } from '@/dev/fixtures/auth';
import { createClub } from '@/dev/fixtures/business';
import { drawPicture } from '@/dev/fixtures/drawPicture';
import { buildImageUpload } from '@/dev/fixtures/images';
import { userCollection } from '@/domain/auth/schemas';
import { businessCollection } from '@/domain/business/schemas';
import { setAvatarContract, setBusinessPhotosContract } from '@/domain/images/contracts';
import { toDataUrl, toImageReference } from '@/domain/images/imageUrl';
import { imageCollection } from '@/domain/images/schemas';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();

async function listImageReferences() {
  const images = await backend.listDocuments(imageCollection);
  return images.map((image) => toImageReference(image.id));
}

async function setPhotos({ business, owner }, photos) {
  await backend.call(owner, setBusinessPhotosContract, { businessId: business.id, photos });
  return (await backend.findDocument(businessCollection, business.id)).photos;
}

test('a new avatar replaces the stored image', async () => {
  const account = await createAccount(backend);
  await backend.call(account, setAvatarContract, { image: buildImageUpload() });
  const picture = drawPicture(1, 0.05);

  await backend.call(account, setAvatarContract, { image: toDataUrl(picture.toString('base64')) });

  const images = await backend.listDocuments(imageCollection);
  expect(images.map((image) => image.data)).toEqual([picture]);
  expect(await backend.findDocument(userCollection, account.userId)).toMatchObject({
    avatarUrl: toImageReference(images[0].id),
  });
});

test('removing the avatar deletes its image', async () => {
  const account = await createAccount(backend);
  await backend.call(account, setAvatarContract, { image: buildImageUpload() });

  await backend.call(account, setAvatarContract, { image: null });

  expect(await listImageReferences()).toEqual([]);
  expect((await backend.findDocument(userCollection, account.userId)).avatarUrl).toBeNull();
});

test('editing business photos keeps the listed ones in order and deletes the rest', async () => {
  const club = await createClub(backend);
  const [, keptPhoto] = await setPhotos(club, [buildImageUpload(), buildImageUpload()]);

  const photos = await setPhotos(club, [buildImageUpload(), keptPhoto]);

  expect(photos).toEqual([expect.any(String), keptPhoto]);
  expect(await listImageReferences()).toEqual([...photos].sort());
});

test('the 61st upload of a day is refused and changes nothing', async () => {
  const club = await createClub(backend);
  let photos;
  for (let callCount = 0; callCount < 10; callCount++) {
    photos = await setPhotos(club, Array(6).fill(buildImageUpload()));
  }

  await expectRefusal(setPhotos(club, [buildImageUpload()]), 'rate_limited');

  expect(await listImageReferences()).toEqual([...photos].sort());
});
