import NetInfo from '@react-native-community/netinfo';
import {ImageManipulator} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import {createDeviceNetworkMonitor} from '@services/network/deviceNetworkMonitor';
import {createDevicePhotoPicker} from '@services/photoPicker/devicePhotoPicker';

jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn()}));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

beforeEach(() => jest.clearAllMocks());

describe('device photo picker', () => {
  const picker = createDevicePhotoPicker(uri => ({openedUri: uri}));

  async function pickFromLibrary(width, height) {
    const saveAsync = jest.fn(async () => ({uri: 'file:///converted.jpg'}));
    const resize = jest.fn();
    const renderAsync = async () => ({width, height, saveAsync, release() {}});
    ImageManipulator.manipulate.mockReturnValue({resize, renderAsync, release() {}});
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{uri: 'file:///original.heic'}],
    });
    return {photo: await picker.pickPhoto('library'), resize, saveAsync};
  }

  it.each([
    [4032, 3024, [[{width: 1600}]]],
    [3024, 4032, [[{height: 1600}]]],
    [1600, 900, []],
  ])('resizes %d×%d with the calls %j', async (width, height, expectedCalls) => {
    expect((await pickFromLibrary(width, height)).resize.mock.calls).toEqual(expectedCalls);
  });

  it('re-encodes a small photo as JPEG at quality 0.8', async () => {
    const {photo, saveAsync} = await pickFromLibrary(400, 300);
    expect(saveAsync).toHaveBeenCalledWith({format: 'jpeg', compress: 0.8});
    expect(photo.file).toEqual({openedUri: 'file:///converted.jpg'});
  });

  it('reads denied sources without prompting', async () => {
    ImagePicker.getCameraPermissionsAsync.mockResolvedValue({status: 'undetermined'});
    ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({status: 'denied'});
    expect(await picker.getDeniedSources()).toEqual(['library']);
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('does not launch the camera without permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({granted: false});
    expect(await picker.pickPhoto('camera')).toBeNull();
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });
});

describe('device network monitor', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %j as online %j, whatever the reachability', (isConnected, expectedValue) => {
    const listener = jest.fn();
    createDeviceNetworkMonitor().subscribe(listener);
    NetInfo.addEventListener.mock.calls[0][0]({isConnected, isInternetReachable: false});
    expect(listener).toHaveBeenCalledWith(expectedValue);
  });

  it('disables the reachability probe', () => {
    createDeviceNetworkMonitor();
    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });
});
