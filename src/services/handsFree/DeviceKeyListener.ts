import {useKeyEventListener} from 'expo-key-event';
import {useEffect, useState} from 'react';
import {Platform} from 'react-native';
import type {KeyListenerProps} from './KeyListener';

/** The native listener is a view that takes the input focus on mount, so remount this after a text field had it. */
export function DeviceKeyListener({onKeyPress}: KeyListenerProps): null {
  const [refocusCount, setRefocusCount] = useState(0);
  const {startListening, stopListening} = useKeyEventListener(
    event => {
      if (!event.repeat) onKeyPress(event.key);
      // Android's view does not consume an arrow key, which may then move the focus to a control scrolled off screen.
      if (Platform.OS === 'android' && event.key.startsWith('Arrow')) setRefocusCount(count => count + 1);
    },
    // `repeat` is reported only with the modifiers.
    {captureModifiers: true, listenOnMount: false},
  );

  useEffect(() => {
    startListening();
    return () => stopListening();
  }, [startListening, stopListening, refocusCount]);

  return null;
}
