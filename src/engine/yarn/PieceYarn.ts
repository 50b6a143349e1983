// A piece's yarn, written and made clear of itself one tile at a time.
import crochetTemplates from '../crochet/yarn/templates.json';
import {doBoundsOverlap} from '../piece/bounds';
import type {Tiling} from '../piece/tiles';
import type {Bounds, SlicedTask, TileYarn} from '../piece/types';
import type {Vec3} from '../vec3';
import {CONTROL_STRIDE, PORT_STRIDE, writeArc, writeConnector, type PlacedPath} from './arcPlacement';
import {ContactSolver, type PointRange} from './ContactSolver';
import {createCoefficientTable} from './templates';
import knitTemplates from './templates.json';
import {copyRuns, groupRuns, type ArcRun} from './tileRuns';

/** Values of `arcStates`. */
const TEMPLATE_WRITTEN = 1;
const CONNECTOR_WRITTEN = 2;

export interface TiledSurface {
  tiling: Tiling;
  /** Returns the unit vectors along the course and up the wale at a node. */
  getAxes(nodeIndex: number): [Vec3, Vec3];
}

export function* createPieceYarn(
  surface: TiledSurface,
  pathTask: SlicedTask<PlacedPath>,
): SlicedTask<PieceYarn> {
  const {tiling} = surface;
  const placed = yield* pathTask;
  const runsByTile = yield* groupRuns(placed, tiling.tileIndices, tiling.tiles.length);
  yield;
  const controlPoints = new Float32Array(placed.pointStarts[placed.path.arcCount] * CONTROL_STRIDE);
  yield;
  return new PieceYarn(surface, placed, runsByTile, controlPoints);
}

export class PieceYarn {
  private readonly coefficients = createCoefficientTable({
    ...knitTemplates.coefficients,
    ...crochetTemplates.coefficients,
  });
  private readonly solver: ContactSolver;
  private readonly arcStates: Uint8Array;
  private readonly solvedTiles = new Set<number>();

  constructor(
    private readonly surface: TiledSurface,
    readonly placed: PlacedPath,
    private readonly runsByTile: ArcRun[][],
    /** CONTROL_STRIDE floats per control point. Only those of built tiles are final. */
    readonly controlPoints: Float32Array,
  ) {
    this.solver = new ContactSolver(controlPoints);
    this.arcStates = new Uint8Array(placed.path.arcCount);
  }

  *buildTile(tileIndex: number): SlicedTask<TileYarn> {
    const runs = this.runsByTile[tileIndex];
    if (!this.solvedTiles.has(tileIndex)) {
      yield;
      for (const run of runs) this.writeArcs(run.startArc, run.endArc);
      yield;
      const {stitchIndices} = this.surface.tiling.tiles[tileIndex];
      yield* this.solver.solveRegion({
        // The points that set a run's end tangents are frozen with it.
        ranges: runs.map(run => [
          run.firstPoint - (run.isStrandStart ? 0 : 1),
          run.lastPoint + (run.isStrandEnd ? 0 : 1),
        ]),
        surroundingRanges: this.writeSurroundings(tileIndex),
        plane: this.surface.getAxes(stitchIndices[stitchIndices.length >> 1]),
      });
      this.solvedTiles.add(tileIndex);
    }
    return copyRuns(this.placed, this.controlPoints, runs);
  }

  /** Writes what is missing of a range of arcs, and of enough arcs around it for two more points at each end. */
  private writeArcs(startArc: number, endArc: number): void {
    const {placed, coefficients, controlPoints, arcStates} = this;
    const firstArc = Math.max(startArc - 2, 0);
    const lastArc = Math.min(endArc + 2, arcStates.length - 1);
    for (let arcIndex = firstArc; arcIndex <= lastArc; arcIndex++) {
      if (arcStates[arcIndex] === 0) {
        writeArc(placed, coefficients, arcIndex, controlPoints);
        arcStates[arcIndex] = TEMPLATE_WRITTEN;
      }
      if (arcIndex > firstArc && arcStates[arcIndex - 1] === TEMPLATE_WRITTEN) {
        writeConnector(placed, arcIndex - 1, controlPoints);
        arcStates[arcIndex - 1] = CONNECTOR_WRITTEN;
      }
    }
  }

  /** Writes and returns the yarn of other tiles that enters a tile's bounds. */
  private writeSurroundings(tileIndex: number): PointRange[] {
    const {tiles} = this.surface.tiling;
    const {bounds} = tiles[tileIndex];
    const ranges: PointRange[] = [];
    tiles.forEach((tile, otherIndex) => {
      if (otherIndex === tileIndex || !doBoundsOverlap(bounds, tile.bounds)) return;
      for (const run of this.runsByTile[otherIndex]) this.writeArcsWithin(run, bounds, ranges);
    });
    return ranges;
  }

  private writeArcsWithin(
    {startArc, endArc, firstPoint, lastPoint}: ArcRun,
    {min, max}: Bounds,
    ranges: PointRange[],
  ): void {
    const {ports, pointStarts} = this.placed;
    const {0: minX, 1: minY, 2: minZ} = min;
    const {0: maxX, 1: maxY, 2: maxZ} = max;
    // An arc is outside if its entry port and the next arc's are beyond the same face of the box.
    let previousFaces = -1;
    let rangeStart = -1;
    for (let arcIndex = startArc; arcIndex <= endArc; arcIndex++) {
      const x = ports[arcIndex * PORT_STRIDE];
      const y = ports[arcIndex * PORT_STRIDE + 1];
      const z = ports[arcIndex * PORT_STRIDE + 2];
      const faces =
        (x < minX ? 1 : x > maxX ? 2 : 0) |
        (y < minY ? 4 : y > maxY ? 8 : 0) |
        (z < minZ ? 16 : z > maxZ ? 32 : 0);
      const isPreviousInside = arcIndex > startArc && (faces & previousFaces) === 0;
      previousFaces = faces;
      if (isPreviousInside && rangeStart < 0) rangeStart = arcIndex - 1;
      if (rangeStart < 0 || (isPreviousInside && arcIndex < endArc)) continue;
      const rangeEnd = isPreviousInside ? arcIndex : arcIndex - 1;
      this.writeArcs(rangeStart, rangeEnd);
      ranges.push([
        Math.max(pointStarts[rangeStart], firstPoint),
        Math.min(pointStarts[rangeEnd], lastPoint),
      ]);
      rangeStart = -1;
    }
  }
}
