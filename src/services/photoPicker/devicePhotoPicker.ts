import {Image} from 'expo-image';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import {Linking} from 'react-native';
import {IMAGE_LONG_EDGE, JPEG_QUALITY} from '@services/gallery/limits';
import type {PhotoPicker, PreparedPhoto} from './PhotoPicker';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {mediaTypes: ['images'], quality: 1};

/** Returns the file at a local URI as an object that the global FormData can upload. */
export type OpenFile = (uri: string) => Blob | Promise<Blob>;

export function createDevicePhotoPicker(openFile: OpenFile): PhotoPicker {
  async function preparePhoto(result: ImagePicker.ImagePickerResult): Promise<PreparedPhoto | null> {
    if (result.canceled) {
      return null;
    }
    const uri = await convertToJpeg(result.assets[0].uri);
    return {uri, file: await openFile(uri)};
  }

  return {
    async getDeniedSources() {
      const permissions = {
        camera: await ImagePicker.getCameraPermissionsAsync(),
        library: await ImagePicker.getMediaLibraryPermissionsAsync(),
      };
      return (['camera', 'library'] as const).filter(source => permissions[source].status === 'denied');
    },

    async pickPhoto(source) {
      // The system's library picker runs outside the app and needs no permission.
      if (source === 'library') {
        return preparePhoto(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
      }
      const {granted} = await ImagePicker.requestCameraPermissionsAsync();
      return granted ? preparePhoto(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)) : null;
    },

    async getPendingPhoto() {
      const result = await ImagePicker.getPendingResultAsync();
      return result !== null && 'canceled' in result ? preparePhoto(result) : null;
    },

    openSystemSettings: () => Linking.openSettings(),
  };
}

/** Always re-encodes, because an original may be HEIC and may carry GPS tags. Returns the new file's URI. */
async function convertToJpeg(sourceUri: string): Promise<string> {
  // Given a URI, the manipulator decodes at full size: 800 MB for 200 megapixels. expo-image downsamples.
  const decoded = await Image.loadAsync(sourceUri, {maxWidth: IMAGE_LONG_EDGE, maxHeight: IMAGE_LONG_EDGE});
  // On Android an animated image is not a bitmap, so the manipulator must decode its first frame itself.
  const context = ImageManipulator.manipulate(decoded.isAnimated ? sourceUri : decoded);
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > IMAGE_LONG_EDGE) {
    // `resize` keeps the aspect ratio only when it is given one side.
    context.resize(original.width >= original.height ? {width: IMAGE_LONG_EDGE} : {height: IMAGE_LONG_EDGE});
  }
  const resized = await context.renderAsync();
  const {uri} = await resized.saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY});
  [decoded, context, original, resized].forEach(sharedObject => sharedObject.release());
  return uri;
}
