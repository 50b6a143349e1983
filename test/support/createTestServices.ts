import {createGalleryTestServices} from '../gallery/testServices';

export function createTestServices() {
  return {
    ...createGalleryTestServices(),
    fileSharing: {
      shareJsonFile: jest.fn(async () => {}),
      sharePdfFile: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
    },
  };
}
