export function createTestServices() {
  return {
    fileSharing: {shareJsonFile: jest.fn(async () => {}), pickFile: jest.fn(async () => null)},
  };
}
