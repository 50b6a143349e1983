import {act} from '@testing-library/react-native';
import {useEffect} from 'react';

const listeners = new Set();

export function TestKeyListener({onKeyPress}) {
  useEffect(() => {
    listeners.add(onKeyPress);
    return () => void listeners.delete(onKeyPress);
  }, [onKeyPress]);
  return null;
}

export function pressKey(key) {
  return act(async () => [...listeners].forEach(listener => listener(key)));
}
