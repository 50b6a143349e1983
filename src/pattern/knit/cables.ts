import {CELL_UNITS, type ChartSymbol, type KnitStitchDefinition} from './definition';
import {drawLoop, type Face, type KnitPrimitive} from './primitives';

const GROUP_SIZES = [1, 2, 3, 4] as const;
const CROSSINGS = ['RC', 'LC', 'RPC', 'LPC'] as const;

/** The distance of a symbol's strokes from the top and bottom of its cells. */
const SYMBOL_INSET = 4;
const SYMBOL_HEIGHT = CELL_UNITS - 2 * SYMBOL_INSET;

type GroupSize = (typeof GROUP_SIZES)[number];

export interface Cable {
  /** The number of knit stitches that pass in front. */
  frontCount: GroupSize;
  backCount: GroupSize;
  /** R or L is the direction in which the front stitches move. With P, the back stitches are purled. */
  crossing: (typeof CROSSINGS)[number];
}

export type CableId = `${GroupSize}/${GroupSize} ${Cable['crossing']}`;
export type CableDefinition = KnitStitchDefinition<never> & {cable: Cable};

/** Every cable from 1/1 to 4/4, over knit or purl. */
export const CABLES = Object.fromEntries(
  GROUP_SIZES.flatMap(frontCount =>
    GROUP_SIZES.flatMap(backCount =>
      CROSSINGS.map(crossing => [
        `${frontCount}/${backCount} ${crossing}`,
        defineCable({frontCount, backCount, crossing}),
      ]),
    ),
  ),
) as Record<CableId, CableDefinition>;

function defineCable(cable: Cable): CableDefinition {
  const primitives = listCablePrimitives(cable);
  return {
    group: 'cable',
    aliases: [],
    counterpart: null,
    primitives,
    symbol: createCableSymbol(cable),
    cable,
  };
}

function listCablePrimitives({frontCount, backCount, crossing}: Cable): KnitPrimitive[] {
  const drawLoops = (count: number, face: Face): KnitPrimitive[] => Array(count).fill(drawLoop(face));
  const frontLoops = drawLoops(frontCount, 'knit');
  const backLoops = drawLoops(backCount, crossing.includes('P') ? 'purl' : 'knit');
  return crossing.startsWith('L')
    ? [
        {type: 'holdLoops', count: frontCount, side: 'front'},
        ...backLoops,
        {type: 'releaseLoops'},
        ...frontLoops,
      ]
    : [
        {type: 'holdLoops', count: backCount, side: 'back'},
        ...frontLoops,
        {type: 'releaseLoops'},
        ...backLoops,
      ];
}

/** Draws one diagonal per front stitch. Each back stitch shows at both of its ends: a stub, or a dash for a purl. */
function createCableSymbol({frontCount, backCount, crossing}: Cable): ChartSymbol {
  const width = frontCount + backCount;
  const direction = crossing.startsWith('R') ? 1 : -1;
  // Maps a column of the right-leaning symbol to the x coordinate of its center.
  const getX = (column: number): number => (direction > 0 ? column + 0.5 : width - column - 0.5) * CELL_UNITS;
  const drawLine = (x: number, y: number, deltaX: number, deltaY: number): string =>
    `m${x} ${y}l${deltaX} ${deltaY}m${-x - deltaX} ${-y - deltaY}`;
  const bottomY = CELL_UNITS - SYMBOL_INSET;
  const stubX = (direction * frontCount * CELL_UNITS) / 4;

  let path = '';
  for (let column = 0; column < frontCount; column++) {
    path += drawLine(getX(column), bottomY, direction * backCount * CELL_UNITS, -SYMBOL_HEIGHT);
  }
  for (let column = 0; column < backCount; column++) {
    const [topX, bottomX] = [getX(column), getX(column + frontCount)];
    path += crossing.includes('P')
      ? drawLine(topX - 2, SYMBOL_INSET, 4, 0) + drawLine(bottomX - 2, bottomY, 4, 0)
      : drawLine(topX, SYMBOL_INSET, stubX, SYMBOL_HEIGHT / 4) +
        drawLine(bottomX, bottomY, -stubX, -SYMBOL_HEIGHT / 4);
  }
  return {cyc: path};
}
