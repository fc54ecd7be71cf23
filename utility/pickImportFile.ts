import { getDocumentAsync } from 'expo-document-picker';
import { decodeFileText, requireImportableSize } from '@/domain/imports/fileText';
import { readPickedFile } from './readPickedFile';

/** Resolves to null if the user cancels. */
export async function pickImportFile(): Promise<{ name: string; text: string } | null> {
  // Every type is offered, since phones do not agree on the MIME types of CSV and GPX.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return null;

  requireImportableSize(asset.size ?? 0);
  return { name: asset.name, text: decodeFileText(await readPickedFile(asset.uri)) };
}
