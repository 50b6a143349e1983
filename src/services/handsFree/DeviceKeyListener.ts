import {useKeyEventListener} from 'expo-key-event';
import type {KeyListenerProps} from './KeyListener';

/** The native listener is a view that takes the input focus on mount, so remount this after a text field had it. */
export function DeviceKeyListener({onKeyPress}: KeyListenerProps): null {
  useKeyEventListener(
    event => {
      if (!event.repeat) onKeyPress(event.key);
    },
    // `repeat` is reported only with the modifiers.
    {captureModifiers: true},
  );
  return null;
}
