import {randomUUID} from 'node:crypto';
import {createMemoryGalleryApi} from '../../dev/gallery/memoryGalleryApi';
import {createJpegBlob} from './fixtures';

export function createTestNetworkMonitor(isOnline = true) {
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

export function createGalleryTestServices() {
  return {
    galleryApi: createMemoryGalleryApi(randomUUID),
    networkMonitor: createTestNetworkMonitor(),
    contactEmail: 'gallery@example.com',
    photoPicker: {
      getDeniedSources: jest.fn(async () => []),
      pickPhoto: jest.fn(async () => ({uri: 'file:///photo.jpg', file: createJpegBlob()})),
      getPendingPhoto: jest.fn(async () => null),
      openSystemSettings: jest.fn(async () => {}),
    },
  };
}
