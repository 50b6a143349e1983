import type {GalleryApi} from './GalleryApi';
import {createHttpGalleryApi} from './httpGalleryApi';

export function createDeviceGalleryApi(serverUrl: string): GalleryApi {
  return createHttpGalleryApi(serverUrl);
}
