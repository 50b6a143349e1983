import {act} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {advanceTime} from './renderApp';

const listeners = new Set();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
});

/** Calls the listeners as Android does: newest first, until one returns true. */
export async function pressBackButton() {
  await act(async () => [...listeners].reverse().some(listener => listener()));
  await advanceTime(20);
}
