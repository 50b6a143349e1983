import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {getChartTextSize} from '@chart/chartText';
import {FRAME_INSETS} from '@components/chart/useChartViewport';
import {selectPatterns} from '@store/patternsSlice';
import {advanceTime, press, renderApp} from './renderApp';

const CELL_SIZE = 20;

export function getLatestPattern(app) {
  return selectPatterns(app.store.getState())[0];
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), String(text));
}

/** Starts a fresh install and submits the New Pattern sheet. */
export async function createPattern({name = 'Eyelets', width = 10, height = 4} = {}) {
  const app = await renderApp();
  await app.openTab('Patterns');
  await press('New pattern');
  typeText('Name', name);
  typeText('Stitches', width);
  typeText('Rows', height);
  await press('Create');
  await advanceTime(1000);
  return app;
}

/** Drags along a row between two stitch numbers, which count from the right. Stitch 0 is the row's number. */
export async function dragAlongRow(app, rowNumber, firstStitchNumber, lastStitchNumber = firstStitchNumber) {
  const {width, height} = getChartTextSize(getLatestPattern(app).chartText);
  const rightX = FRAME_INSETS.left + width * CELL_SIZE;
  const bottomY = FRAME_INSETS.top + height * CELL_SIZE;
  const layout = {width: rightX + FRAME_INSETS.right, height: bottomY + FRAME_INSETS.bottom};
  fireEvent(screen.getByTestId('chart-canvas'), 'layout', {nativeEvent: {layout}});
  await advanceTime(0);
  const [start, end] = [firstStitchNumber, lastStitchNumber].map(stitchNumber => ({
    x: rightX - (stitchNumber - 0.5) * CELL_SIZE,
    y: bottomY - (rowNumber - 0.5) * CELL_SIZE,
  }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('chart-stroke'), [
      {...start, state: State.BEGAN},
      {...start, state: State.ACTIVE},
      {...end, state: State.ACTIVE},
      {...end, state: State.END},
    ]),
  );
}

export async function paintStitches(app, stitchName, rowNumber, firstStitchNumber, lastStitchNumber?) {
  await press(stitchName, 'radio');
  await dragAlongRow(app, rowNumber, firstStitchNumber, lastStitchNumber);
}
