import {File, Paths, UploadType} from 'expo-file-system';
import {createDeviceGalleryApi} from '@services/gallery/deviceGalleryApi';
import {createCaller, createNewPost} from './fixtures';

const caller = createCaller();

beforeEach(() => jest.useFakeTimers());

/** Returns the arguments that the image's `upload` method received. */
function startUpload(options = {}) {
  const image = new File(Paths.cache, 'converted.jpg');
  const upload = jest.spyOn(image, 'upload').mockReturnValue(new Promise(() => {}));
  void createDeviceGalleryApi('http://localhost').createPost(caller, createNewPost({image}), options);
  const [url, taskOptions] = upload.mock.calls[0];
  return {url, ...taskOptions};
}

it('starts a multipart upload in the foreground session', () => {
  expect(startUpload()).toMatchObject({
    url: 'http://localhost/posts',
    uploadType: UploadType.MULTIPART,
    headers: {'X-Author-Id': caller.authorId, 'Draft-Revision': '1'},
    parameters: {lessonId: 'knit', authorId: caller.authorId, nickname: 'first-author', caption: 'A swatch'},
    fieldName: 'image',
    sessionType: 'foreground',
  });
});

it("reports the task's progress as a fraction", () => {
  const onProgress = jest.fn();
  startUpload({onProgress}).onProgress({bytesSent: 100, totalBytes: 400});
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('aborts the task when the caller aborts', () => {
  const controller = new AbortController();
  const {signal} = startUpload({signal: controller.signal});
  controller.abort();
  expect(signal.aborted).toBe(true);
});
