import {registerRootComponent} from 'expo';
import {File} from 'expo-file-system';
import {createElement} from 'react';
import type {AppServices} from '@services/AppServices';
import {deviceFileSharing} from '@services/fileSharing/deviceFileSharing';
import {createHttpGalleryApi} from '@services/gallery/httpGalleryApi';
import {createDeviceNetworkMonitor} from '@services/network/deviceNetworkMonitor';
import {createDevicePhotoPicker} from '@services/photoPicker/devicePhotoPicker';
import {openDeviceStore} from '@store/openDeviceStore';
import {App} from './src/App';

const galleryUrl = process.env.EXPO_PUBLIC_GALLERY_URL;

const services: AppServices = {
  fileSharing: deviceFileSharing,
  galleryApi: galleryUrl ? createHttpGalleryApi(galleryUrl) : null,
  networkMonitor: createDeviceNetworkMonitor(),
  photoPicker: createDevicePhotoPicker(uri => new File(uri)),
};
const store = openDeviceStore();

registerRootComponent(() => createElement(App, {services, store}));
