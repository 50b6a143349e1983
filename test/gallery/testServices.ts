import {randomUUID} from 'node:crypto';
import {createMemoryGalleryApi} from '../../dev/gallery/memoryGalleryApi';
import {createJpegBlob} from './fixtures';

export function createTestNetworkMonitor(isOnline = true) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isStale = false;

  function setOnline(value) {
    isOnline = value;
    isStale = false;
    listeners.forEach(listener => listener(value));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    async refresh() {
      if (isStale) setOnline(isOnline);
      return isOnline;
    },
    setOnline,
    /** Simulates a change for which the system delivers no event. */
    setOnlineWithoutEvent(value) {
      isOnline = value;
      isStale = true;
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
