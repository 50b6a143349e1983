import {getDocumentAsync} from 'expo-document-picker';
import {File} from 'expo-file-system';
import {deviceFileSharing} from '@services/fileSharing/deviceFileSharing';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-file-system', () => ({File: jest.fn()}));

test("a picked file's size is known before it is copied or read", async () => {
  const file = {size: 4e9, text: jest.fn()};
  File.mockReturnValue(file);
  getDocumentAsync.mockResolvedValue({assets: [{uri: 'content://documents/video'}]});

  expect(await deviceFileSharing.pickFile()).toMatchObject({byteCount: 4e9});
  expect(getDocumentAsync).toHaveBeenCalledWith({copyToCacheDirectory: false});
  expect(file.text).not.toHaveBeenCalled();
});
