import {getSliderRange} from '@components/player/sliderRange';
import {loadMotion} from '@engine/loadMotion';

import {readFlatPart} from '../support/flatParts';

const motion = loadMotion({part: readFlatPart(100, 'k100', 'p100', 'k100')});

test('a range of few rows has a tick between each two', () => {
  expect(getSliderRange(motion, 0, 'all').ticks).toEqual([100, 200]);
});

test('a wide row has a tick after every tenth stitch', () => {
  expect(getSliderRange(motion, 0, 'row').ticks).toEqual([10, 20, 30, 40, 50, 60, 70, 80, 90]);
});
