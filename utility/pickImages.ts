import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Refusal } from '@/domain/core/refusal';
import { isWithinSizeLimit, MAX_IMAGE_BYTES, toDataUrl } from '@/domain/images/imageUrl';
import { reportError } from './crashReports';

/** Tried in order until the file fits. `scale` is relative to the maximum edge length. */
const ENCODING_STEPS = [
  { scale: 1, quality: 0.8 },
  { scale: 1, quality: 0.6 },
  { scale: 0.75, quality: 0.6 },
  { scale: 0.4, quality: 0.6 },
];

export interface PickOptions {
  maxCount: number;
  /** The maximum length of the longer edge. */
  maxEdgePixels?: number;
}

async function renderImage(source: string | ImageRef, width?: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (width !== undefined) context.resize({ width });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Encodes the pixels as a new JPEG, which drops the original's metadata, including its location. */
async function encodeImage(uri: string, maxEdgePixels: number): Promise<string> {
  const original = await renderImage(uri);
  const longerEdge = Math.max(original.width, original.height);
  try {
    for (const { scale, quality } of ENCODING_STEPS) {
      const ratio = Math.min(1, (maxEdgePixels * scale) / longerEdge);
      const resized = await renderImage(original, Math.ceil(original.width * ratio));
      const { base64 } = await resized
        .saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true })
        .finally(() => resized.release());
      if (base64 && isWithinSizeLimit(base64)) return toDataUrl(base64);
    }
  } finally {
    original.release();
  }
  throw new Error(`No encoding step produced at most ${MAX_IMAGE_BYTES} bytes`);
}

/** Opens the photo library. Returns uploadable data URLs, and none if the user cancels. */
export async function pickImages({
  maxCount,
  maxEdgePixels = 1280,
}: PickOptions): Promise<string[]> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    const dataUrls: string[] = [];
    // Sequential, so that only one full-size bitmap is in memory. Some pickers ignore the limit.
    for (const asset of assets?.slice(0, maxCount) ?? []) {
      dataUrls.push(await encodeImage(asset.uri, maxEdgePixels));
    }
    return dataUrls;
  } catch (error) {
    reportError(error, 'pick images');
    throw new Refusal('image_unreadable');
  }
}
