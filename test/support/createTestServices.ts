import {SpeechSynthesizer} from '@services/speech/SpeechSynthesizer';
import {SilentSpeechEngine} from '../../dev/speech/SilentSpeechEngine';
import {createGalleryTestServices} from '../gallery/testServices';

export function createTestServices() {
  const speechEngine = new SilentSpeechEngine();
  return {
    speechEngine,
    speechSynthesizer: new SpeechSynthesizer(speechEngine),
    ...createGalleryTestServices(),
    fileSharing: {
      shareJsonFile: jest.fn(async () => {}),
      sharePdfFile: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
    },
  };
}
