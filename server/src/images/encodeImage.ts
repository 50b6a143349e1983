import {createReadStream} from 'node:fs';
import {buffer as readStream} from 'node:stream/consumers';
import pLimit from 'p-limit';
import sharp, {type Sharp} from 'sharp';
import {RequestError} from '@services/gallery/errorCodes';
import {IMAGE_LONG_EDGE, JPEG_QUALITY} from '@services/gallery/limits';
import type {ImageSize} from '@services/gallery/schemas';

export type EncodedImage = Record<ImageSize, Buffer>;

/** The app sends at most 1600 × 1600. A progressive JPEG's decoder buffers up to 8 bytes per pixel. */
const MAX_PIXEL_COUNT = 2048 * 2048;
const THUMBNAIL_EDGE = 512;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// Bounds the decoders' memory and leaves two of libuv's four threads for file reads.
const limitConcurrency = pLimit(2);
// No upload is read again, so libvips' operation cache would only retain memory.
sharp.cache(false);

/** Re-encodes an uploaded JPEG upright, in sRGB and without metadata. Throws a `RequestError` for any other input. */
export async function encodeImage(uploadPath: string): Promise<EncodedImage> {
  // Checked first so that sharp's other decoders (SVG, TIFF, HEIF) never parse an upload.
  const signature = await readStream(createReadStream(uploadPath, {end: JPEG_SIGNATURE.length - 1}));
  if (!signature.equals(JPEG_SIGNATURE)) {
    rejectImage();
  }
  const source = sharp(uploadPath, {autoOrient: true, limitInputPixels: false});
  const {width, height} = await source.metadata().catch(rejectImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new RequestError('tooManyPixels');
  }
  return limitConcurrency(async () => {
    const full = await encodeJpeg(source, IMAGE_LONG_EDGE, 'inside');
    return {full, thumbnail: await encodeJpeg(sharp(full), THUMBNAIL_EDGE, 'cover')};
  });
}

function encodeJpeg(source: Sharp, edge: number, fit: 'inside' | 'cover'): Promise<Buffer> {
  return source
    .resize(edge, edge, {fit, withoutEnlargement: true})
    .jpeg({quality: JPEG_QUALITY * 100})
    .toBuffer()
    .catch(rejectImage);
}

function rejectImage(): never {
  throw new RequestError('invalidImage');
}
