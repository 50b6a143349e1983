import {File, UploadType} from 'expo-file-system';
import type {GalleryApi} from './GalleryApi';
import {createHttpGalleryApi} from './httpGalleryApi';
import type {SendUpload} from './transport';

export function createDeviceGalleryApi(serverUrl: string): GalleryApi {
  return createHttpGalleryApi(serverUrl, sendDeviceUpload);
}

/** Uses expo-file-system's upload task, because expo/fetch reports no upload progress. */
const sendDeviceUpload: SendUpload = ({url, headers, fields, image}, options) => {
  if (!(image instanceof File)) {
    throw new TypeError('image must be an expo-file-system File');
  }
  return image.upload(url, {
    ...options,
    headers,
    parameters: fields,
    uploadType: UploadType.MULTIPART,
    fieldName: 'image',
    mimeType: 'image/jpeg',
    // iOS's default background session waits for a connection and retries, which would queue the post.
    sessionType: 'foreground',
  });
};
