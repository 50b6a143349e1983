import type {GalleryApi} from '@services/gallery/GalleryApi';
import {createHttpGalleryApi} from '@services/gallery/httpGalleryApi';
import type {SendUpload} from '@services/gallery/transport';
import {createFormData} from '../../../dev/gallery/uploadForm';

/** Reports the whole image as sent at once, as a phone does when it fits the socket's buffer. */
const sendNodeUpload: SendUpload = async (upload, {signal, onProgress}) => {
  const {url, headers, image} = upload;
  onProgress({bytesSent: image.size, totalBytes: image.size});
  const response = await fetch(url, {method: 'POST', headers, body: createFormData(upload), signal});
  return {status: response.status, body: await response.text()};
};

export function createNodeGalleryApi(serverUrl: string): GalleryApi {
  return createHttpGalleryApi(serverUrl, sendNodeUpload);
}
