import {FrameScheduler} from '@renderer/FrameScheduler';

let callbacks;

beforeEach(() => {
  callbacks = [];
  globalThis.requestAnimationFrame = callback => callbacks.push(callback);
});

function refreshDisplay(time) {
  callbacks.splice(0).forEach(callback => callback(time));
}

test.each([60, 90, 120, 144])('a %d Hz display gets 60 frames a second', refreshRate => {
  const drawFrame = jest.fn(() => scheduler.requestFrame());
  const scheduler = new FrameScheduler(drawFrame);
  scheduler.setActive(true);
  for (let index = 0; index < 10 * refreshRate; index++) refreshDisplay((index * 1000) / refreshRate);
  expect(drawFrame.mock.calls.length / 10).toBeCloseTo(60, 0);
});

test('idle time does not count as elapsed', () => {
  const drawFrame = jest.fn();
  const scheduler = new FrameScheduler(drawFrame);
  scheduler.setActive(true);
  refreshDisplay(0);
  scheduler.requestFrame();
  refreshDisplay(5000);
  expect(drawFrame.mock.calls).toEqual([[0], [0]]);
});
