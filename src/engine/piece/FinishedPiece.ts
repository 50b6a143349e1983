import type {Layout} from '../layout/layout';
import {createPieceYarn, type PieceYarn} from '../yarn/PieceYarn';
import {mergeBounds} from './bounds';
import {createCells} from './cells';
import {createTiling, type Tiling} from './tiles';
import type {Bounds, Piece, SlicedTask, Tile, TileYarn} from './types';

/** The constructor does only the work of the first picture. */
export class FinishedPiece implements Piece {
  readonly bounds: Bounds;
  readonly isCircular: boolean;
  readonly yarnCount: number;
  readonly rowCount: number;
  readonly stitchCount: number;
  readonly cells: Float32Array;
  readonly normals: Float32Array;
  readonly depths: Float32Array;
  readonly upperIndices: Int32Array;
  readonly tiles: Tile[];
  private readonly tiling: Tiling;
  private readonly yarnTask: SlicedTask<PieceYarn>;
  private yarn: PieceYarn | null = null;

  constructor(readonly layout: Layout) {
    const {graph} = layout;
    this.tiling = createTiling(layout);
    this.yarnTask = createPieceYarn(layout, this.tiling);
    this.tiles = this.tiling.tiles;
    this.bounds = mergeBounds(this.tiles.map(tile => tile.bounds));
    this.isCircular = graph.isCircular;
    this.yarnCount = graph.yarnCount;
    this.rowCount = graph.rowCount;
    this.stitchCount = graph.nodeCount;
    this.cells = createCells(layout);
    this.normals = layout.normals;
    this.depths = layout.depths;
    this.upperIndices = graph.firstChildren;
  }

  *buildTile(tileIndex: number): SlicedTask<TileYarn> {
    const yarn = yield* this.loadYarn();
    return yield* yarn.buildTile(tileIndex);
  }

  /** Traces the yarn's path. A task that is abandoned leaves its progress to the next. */
  *loadYarn(): SlicedTask<PieceYarn> {
    while (!this.yarn) {
      const step = this.yarnTask.next();
      if (step.done) this.yarn = step.value;
      yield;
    }
    return this.yarn;
  }
}
