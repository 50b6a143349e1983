import {parseChartText} from '@chart/chartText';
import {NEEDLE_RADIUS} from '@engine/dimensions';
import {loadMotion} from '@engine/loadMotion';
import {transformVector} from '@engine/vec3';

const YARN_DIAMETER = 2;

test("while a knit is wrapped, the default view shows the right needle's tip above the left needle's loops", () => {
  const motion = loadMotion({grid: parseChartText('......\n......')});
  const samples = Array.from({length: 40}, (_, index) => {
    const {tools, view} = motion.computeFrame(2 + index / 40);
    const tips = tools.map(({matrix}) => transformVector(matrix, [0, 0, 0]));
    const [backTip, frontTip] = tips.sort((first, second) => first[2] - second[2]);
    const depth = frontTip[2] - backTip[2];
    return {
      depth,
      screenHeight: (backTip[1] - frontTip[1]) * Math.cos(view.pitch) + depth * Math.sin(view.pitch),
    };
  });
  const deepest = samples.reduce((first, second) => (second.depth > first.depth ? second : first));
  expect(deepest.screenHeight).toBeGreaterThan(NEEDLE_RADIUS + YARN_DIAMETER);
});
