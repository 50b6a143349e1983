import {File, Paths} from 'expo-file-system';
import {convertFormDataAsync} from 'expo/src/winter/fetch/convertFormData';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import {createHttpGalleryApi} from '@services/gallery/httpGalleryApi';
import {createCaller, createNewPost, JPEG_BYTES} from './fixtures';

it("uploads an expo-file-system File as a file part through the phone's FormData and encoder", async () => {
  const {installFormDataPatch} = jest.requireActual('expo/src/winter/FormData');
  globalThis.FormData = installFormDataPatch(NativeFormData);
  globalThis.fetch = jest.fn().mockRejectedValue(new Error('Not sent'));
  const image = new File(Paths.cache, 'converted.jpg');
  image.write(new Uint8Array(JPEG_BYTES));
  const request = createHttpGalleryApi('http://localhost').createPost(createCaller(), createNewPost({image}));
  await expect(request).rejects.toThrow();

  const {body} = await convertFormDataAsync(globalThis.fetch.mock.calls[0][1].body);
  expect(Buffer.from(body).toString('latin1')).toContain('name="image"; filename="converted.jpg"');
  expect(Buffer.from(body).includes(JPEG_BYTES)).toBe(true);
});
