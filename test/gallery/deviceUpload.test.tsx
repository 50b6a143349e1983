import {requireNativeModule} from 'expo';
import {File, Paths, UploadType} from 'expo-file-system';
import {createDeviceGalleryApi} from '@services/gallery/deviceGalleryApi';
import {createCaller, createNewPost} from './fixtures';

const caller = createCaller();

beforeEach(() => jest.useFakeTimers());

/** Runs expo-file-system's own JavaScript over a mock of its native task. */
function startUpload(options = {}) {
  const nativeTask = {start: jest.fn(() => new Promise(() => {})), cancel: jest.fn(), addListener: jest.fn()};
  requireNativeModule('FileSystem').FileSystemUploadTask = jest.fn(() => nativeTask);
  const image = new File(Paths.cache, 'converted.jpg');
  void createDeviceGalleryApi('http://localhost').createPost(caller, createNewPost({image}), options);
  return {nativeTask, image};
}

it('starts a multipart upload in the foreground session', () => {
  const {nativeTask, image} = startUpload();
  expect(nativeTask.start).toHaveBeenCalledWith('http://localhost/posts', image, {
    httpMethod: 'POST',
    uploadType: UploadType.MULTIPART,
    headers: expect.objectContaining({'X-Author-Id': caller.authorId, 'Draft-Revision': '1'}),
    parameters: {lessonId: 'knit', authorId: caller.authorId, nickname: 'first-author', caption: 'A swatch'},
    fieldName: 'image',
    mimeType: 'image/jpeg',
    sessionType: 'foreground',
  });
});

it("reports the native task's progress as a fraction", () => {
  const onProgress = jest.fn();
  const {nativeTask} = startUpload({onProgress});
  nativeTask.addListener.mock.calls[0][1]({bytesSent: 100, totalBytes: 400});
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('cancels the native task on abort', () => {
  const controller = new AbortController();
  const {nativeTask} = startUpload({signal: controller.signal});
  controller.abort();
  expect(nativeTask.cancel).toHaveBeenCalledTimes(1);
});
