import {Blob as NodeBlob} from 'node:buffer';
import {randomBytes, randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {GalleryCaller, NewPost} from '@services/gallery/GalleryApi';

export const PHOTO_PATH = path.join(__dirname, '../fixtures/photo.jpg');
export const JPEG_BYTES = readFileSync(PHOTO_PATH);

export function createCaller(language = 'en'): GalleryCaller {
  return {authorId: randomUUID(), secret: randomBytes(32).toString('hex'), language};
}

export function createJpegBlob(bytes: Uint8Array = JPEG_BYTES): Blob {
  return new NodeBlob([bytes], {type: 'image/jpeg'}) as Blob;
}

/** Returns a valid JPEG of exactly `byteCount` bytes, padded with the fill bytes that may precede a marker. */
export function createPaddedJpeg(byteCount: number): Buffer {
  const fillBytes = Buffer.alloc(byteCount - JPEG_BYTES.length, 0xff);
  return Buffer.concat([JPEG_BYTES.subarray(0, 2), fillBytes, JPEG_BYTES.subarray(2)]);
}

export function createNewPost(overrides: Partial<NewPost> = {}): NewPost {
  return {
    lessonId: 'knit',
    nickname: 'first-author',
    caption: 'A swatch',
    image: createJpegBlob(),
    idempotencyKey: randomUUID(),
    revision: 1,
    ...overrides,
  };
}
