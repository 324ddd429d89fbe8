import { createLogger } from '../../utils/logger';
import { readByteCount } from './localFiles';
import type { PickedFile } from './pickers';

const MAX_PHOTO_SIDE = 2048;
const JPEG_QUALITY = 0.8;

const logger = createLogger('media');

/** Re-encoding a GIF would keep only its first frame. */
export function isCompressible({ kind, mimeType }: PickedFile): boolean {
  return kind === 'image' && mimeType !== 'image/gif';
}

async function encodePhoto(photo: PickedFile): Promise<PickedFile> {
  // Loaded on first use, which keeps it out of the web app's start-up chunk.
  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  const { width = 0, height = 0 } = photo;
  const context = ImageManipulator.manipulate(photo.uri);
  if (Math.max(width, height) > MAX_PHOTO_SIDE) {
    context.resize(width > height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE });
  }
  const image = await context.renderAsync();
  try {
    // A PNG can be transparent, which a JPEG cannot.
    const format = photo.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    const byteCount = await readByteCount(uri);
    return { ...photo, uri, byteCount, width: image.width, height: image.height };
  } finally {
    image.release();
    context.release();
  }
}

/** Returns `photo` itself if the device cannot decode it: the server converts HEIC for a browser. */
export function compressPhoto(photo: PickedFile): Promise<PickedFile> {
  return encodePhoto(photo).catch((error: unknown) => {
    logger.warn('Compressing a photo failed', error);
    return photo;
  });
}
