import Constants from 'expo-constants';
import {File} from 'expo-file-system';
import type {AppServices} from '@services/AppServices';
import {createDeviceGalleryApi} from '@services/gallery/deviceGalleryApi';
import {createHttpGalleryApi} from '@services/gallery/httpGalleryApi';
import {createDeviceNetworkMonitor} from '@services/network/deviceNetworkMonitor';
import {createDevicePhotoPicker, type OpenFile} from '@services/photoPicker/devicePhotoPicker';
import {createSampleGalleryApi} from './sampleGalleryApi';
import {sendBrowserUpload} from './sendBrowserUpload';

declare global {
  /** Set before the page loads by a browser test that runs its own gallery server. */
  var galleryServerPort: number | undefined;
}

export function createGalleryServices(
  isBrowser: boolean,
): Pick<AppServices, 'galleryApi' | 'photoPicker' | 'networkMonitor' | 'contactEmail'> {
  // expo-file-system has no browser implementation.
  const openFile: OpenFile = isBrowser ? async uri => (await fetch(uri)).blob() : uri => new File(uri);
  const port = globalThis.galleryServerPort ?? process.env.EXPO_PUBLIC_DEV_GALLERY_PORT;
  // The server runs on the machine that serves the bundle.
  const hostname = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  const createServerApi = isBrowser
    ? (url: string) => createHttpGalleryApi(url, sendBrowserUpload)
    : createDeviceGalleryApi;
  return {
    galleryApi: port ? createServerApi(`http://${hostname}:${port}`) : createSampleGalleryApi(openFile),
    photoPicker: createDevicePhotoPicker(openFile),
    networkMonitor: createDeviceNetworkMonitor(),
    contactEmail: 'gallery@example.com',
  };
}
