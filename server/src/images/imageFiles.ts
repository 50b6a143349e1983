import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {imageSizeSchema, type ImageSize} from '@services/gallery/schemas';
import type {EncodedImage} from './encodeImage';

/** `imageKey` must be a UUID. Its first two digits spread the files over 256 subdirectories. */
export function getImagePath(imageDirectory: string, imageKey: string, size: ImageSize): string {
  return path.join(imageDirectory, imageKey.slice(0, 2), `${imageKey}.${size}.jpg`);
}

export async function writeImageFiles(
  imageDirectory: string,
  imageKey: string,
  image: EncodedImage,
): Promise<void> {
  for (const size of imageSizeSchema.options) {
    const imagePath = getImagePath(imageDirectory, imageKey, size);
    await mkdir(path.dirname(imagePath), {recursive: true});
    await writeFile(imagePath, image[size], {flush: true});
  }
}

/** Files that do not exist are ignored. */
export async function deleteImageFiles(imageDirectory: string, imageKeys: string[]): Promise<void> {
  for (const imageKey of imageKeys) {
    for (const size of imageSizeSchema.options) {
      await rm(getImagePath(imageDirectory, imageKey, size), {force: true});
    }
  }
}
