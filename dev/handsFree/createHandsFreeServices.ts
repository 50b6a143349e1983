import type {AppServices} from '@services/AppServices';
import {createDeviceClickPlayer} from '@services/handsFree/deviceClickPlayer';
import {DeviceKeyListener} from '@services/handsFree/DeviceKeyListener';
import {deviceVoiceRecognizer} from '@services/handsFree/deviceVoiceRecognizer';
import {BrowserKeyListener} from './BrowserKeyListener';
import {ScriptedVoiceRecognizer} from './ScriptedVoiceRecognizer';

export function createHandsFreeServices(
  isBrowser: boolean,
): Pick<AppServices, 'clickPlayer' | 'KeyListener' | 'voiceRecognizer'> {
  return {
    clickPlayer: createDeviceClickPlayer(),
    KeyListener: isBrowser ? BrowserKeyListener : DeviceKeyListener,
    // A browser's recognizer sends audio to a server.
    voiceRecognizer: isBrowser ? new ScriptedVoiceRecognizer() : deviceVoiceRecognizer,
  };
}
