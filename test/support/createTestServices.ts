import {SpeechSynthesizer} from '@services/speech/SpeechSynthesizer';
import {ScriptedVoiceRecognizer} from '../../dev/handsFree/ScriptedVoiceRecognizer';
import {SilentSpeechEngine} from '../../dev/speech/SilentSpeechEngine';
import {createGalleryTestServices} from '../gallery/testServices';
import {TestKeyListener} from './keyboard';

export function createTestServices() {
  const speechEngine = new SilentSpeechEngine();
  return {
    clickPlayer: {playClick: jest.fn()},
    KeyListener: TestKeyListener,
    voiceRecognizer: new ScriptedVoiceRecognizer(),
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
