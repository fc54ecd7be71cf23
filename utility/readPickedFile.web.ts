/** Reads the picker's object URL, and releases it. */
export async function readPickedFile(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  URL.revokeObjectURL(uri);
  return bytes;
}
