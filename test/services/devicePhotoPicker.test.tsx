import {Image} from 'expo-image';
import {ImageManipulator} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import {createDevicePhotoPicker} from '@services/photoPicker/devicePhotoPicker';

jest.mock('expo-image', () => ({Image: {loadAsync: jest.fn()}}));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

const ORIGINAL_URI = 'file:///original.heic';

const picker = createDevicePhotoPicker(uri => ({openedUri: uri}));

beforeEach(() => jest.clearAllMocks());

async function pickFromLibrary(width, height, isAnimated = false) {
  const saveAsync = jest.fn(async () => ({uri: 'file:///converted.jpg'}));
  const resize = jest.fn();
  const renderAsync = async () => ({width, height, saveAsync, release() {}});
  const decoded = {isAnimated, release() {}};
  Image.loadAsync.mockResolvedValue(decoded);
  ImageManipulator.manipulate.mockReturnValue({resize, renderAsync, release() {}});
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({canceled: false, assets: [{uri: ORIGINAL_URI}]});
  return {photo: await picker.pickPhoto('library'), decoded, resize, saveAsync};
}

test('a photo is downsampled while it is decoded', async () => {
  const {decoded} = await pickFromLibrary(1600, 1200);
  expect(Image.loadAsync).toHaveBeenCalledWith(ORIGINAL_URI, {maxWidth: 1600, maxHeight: 1600});
  expect(ImageManipulator.manipulate.mock.calls).toEqual([[decoded]]);
});

test('the manipulator decodes an animated image itself', async () => {
  await pickFromLibrary(400, 300, true);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(ORIGINAL_URI);
});

test.each([
  [4032, 3024, [[{width: 1600}]]],
  [3024, 4032, [[{height: 1600}]]],
  [1600, 900, []],
])('an image decoded at %d×%d is resized with the calls %j', async (width, height, expectedCalls) => {
  expect((await pickFromLibrary(width, height)).resize.mock.calls).toEqual(expectedCalls);
});

test('a small photo is re-encoded as JPEG at quality 0.8', async () => {
  const {photo, saveAsync} = await pickFromLibrary(400, 300);
  expect(saveAsync).toHaveBeenCalledWith({format: 'jpeg', compress: 0.8});
  expect(photo.file).toEqual({openedUri: 'file:///converted.jpg'});
});

test('denied sources are read without prompting', async () => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({status: 'undetermined'});
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({status: 'denied'});
  expect(await picker.getDeniedSources()).toEqual(['library']);
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('the camera is not launched without permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({granted: false});
  expect(await picker.pickPhoto('camera')).toBeNull();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});
