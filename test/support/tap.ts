import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from './renderApp';

const TAP_INTERVAL_MS = 150;

/**
 * Like `press`, but first offers the touch at `point` to the ancestors, as the responder system does, and
 * then waits 150 ms. Two consecutive calls with one `point` are a double tap.
 */
export async function tap(name, {role = 'button', point = {pageX: 200, pageY: 400}} = {}) {
  const element = screen.getAllByRole(role, {name}).at(-1);
  const captureHandlers = [];
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
    const handler = ancestor.props.onStartShouldSetResponderCapture;
    if (handler && typeof ancestor.type === 'string') captureHandlers.unshift(handler);
  }
  await act(async () => {
    const isCaptured = captureHandlers.some(handler => handler({nativeEvent: point}));
    if (!isCaptured) fireEvent.press(element);
  });
  await advanceTime(TAP_INTERVAL_MS);
}
