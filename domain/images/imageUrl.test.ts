import { imageUploadSchema, MAX_IMAGE_BYTES, toDataUrl } from './imageUrl';

function buildUpload(byteCount, signature = [0xff, 0xd8, 0xff]) {
  const file = Buffer.alloc(byteCount);
  file.set(signature);
  return toDataUrl(file.toString('base64'));
}

test('a JPEG of exactly 256 KB is a valid upload', () => {
  expect(imageUploadSchema.safeParse(buildUpload(MAX_IMAGE_BYTES)).success).toBe(true);
});

test.each([
  ['a JPEG one byte over the limit', buildUpload(MAX_IMAGE_BYTES + 1)],
  ['a PNG labelled as a JPEG', buildUpload(100, [0x89, 0x50, 0x4e, 0x47])],
  ['malformed base64', toDataUrl('/9j/???')],
  ['a remote URL', 'https://example.com/photo.jpg'],
])('%s is not a valid upload', (_, imageUrl) => {
  expect(imageUploadSchema.safeParse(imageUrl).success).toBe(false);
});
