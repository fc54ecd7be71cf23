import { File } from 'expo-file-system';

/** Reads the picker's copy of a file, and deletes it, since it holds personal data. */
export async function readPickedFile(uri: string): Promise<Uint8Array> {
  const cachedCopy = new File(uri);
  const bytes = await cachedCopy.bytes();
  cachedCopy.delete();
  return bytes;
}
