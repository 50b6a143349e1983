import type {FileHandle} from 'node:fs/promises';
import pLimit from 'p-limit';
import sharp, {type Sharp} from 'sharp';
import {RequestError} from '@services/gallery/errorCodes';
import {IMAGE_LONG_EDGE, JPEG_QUALITY} from '@services/gallery/limits';
import type {ImageSize} from '@services/gallery/schemas';
import {readWholeFile} from './temporaryFile';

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
export function encodeImage(uploadFile: FileHandle): Promise<EncodedImage> {
  return limitConcurrency(async () => {
    const full = await encodeJpeg(await openJpeg(await readWholeFile(uploadFile)), IMAGE_LONG_EDGE, 'inside');
    return {full, thumbnail: await encodeJpeg(sharp(full), THUMBNAIL_EDGE, 'cover')};
  });
}

async function openJpeg(bytes: Buffer): Promise<Sharp> {
  // Checked first so that sharp's other decoders (SVG, TIFF, HEIF) never parse an upload.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    rejectImage();
  }
  const source = sharp(bytes, {autoOrient: true, limitInputPixels: false});
  const {width, height} = await source.metadata().catch(rejectImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new RequestError('tooManyPixels');
  }
  return source;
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
