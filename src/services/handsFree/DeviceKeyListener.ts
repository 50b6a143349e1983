import {useKeyEventListener} from 'expo-key-event';
import {Platform} from 'react-native';
import type {KeyListenerProps} from './KeyListener';

/** The native listener is a view that takes the input focus on mount, so remount this after a text field had it. */
export function DeviceKeyListener({onKeyPress}: KeyListenerProps): null {
  const {startListening, stopListening} = useKeyEventListener(
    event => {
      if (!event.repeat) onKeyPress(event.key);
      // Android's view does not consume an arrow key, which may then move the focus to a control scrolled off screen.
      if (Platform.OS === 'android' && event.key.startsWith('Arrow')) {
        stopListening();
        startListening();
      }
    },
    // `repeat` is reported only with the modifiers.
    {captureModifiers: true},
  );
  return null;
}
