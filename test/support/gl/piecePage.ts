// Runs in Chromium.
import {DEFAULT_APPEARANCE} from '@renderer/appearance';
import {FrameRenderer} from '@renderer/FrameRenderer';
import {DEFAULT_ORBIT} from '@renderer/orbit';
import {createPieceFrame} from '@renderer/pieceFrame';
import {PIECE_FACTORIES} from './pieces';

const SIZE = 480;
const BLOCK_SIZE = 60;

const gl = Object.assign(document.createElement('canvas'), {width: SIZE, height: SIZE}).getContext('webgl2');
const renderer = new FrameRenderer(gl);
renderer.setSize(SIZE, SIZE);

/** Returns the mean red, green and blue of each block of the picture. `detail` 0 draws cells and no yarn. */
export function drawPiece(name, {detail = 1, yaw = 0, rowCount, ...appearance}) {
  const frame = createPieceFrame(PIECE_FACTORIES[name](), 1, rowCount);
  renderer.renderFrame(
    frame,
    {...DEFAULT_ORBIT, yaw},
    {...DEFAULT_APPEARANCE, ...appearance},
    {detail, isProgressive: false},
  );
  const pixels = new Uint8Array(SIZE * SIZE * 4);
  gl.readPixels(0, 0, SIZE, SIZE, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
  gl.endFrameEXP();
  const columnCount = SIZE / BLOCK_SIZE;
  const blocks = Array.from({length: columnCount ** 2}, () => [0, 0, 0]);
  for (let index = 0; index < SIZE * SIZE; index++) {
    const block =
      blocks[Math.floor(index / SIZE / BLOCK_SIZE) * columnCount + Math.floor((index % SIZE) / BLOCK_SIZE)];
    for (let channel = 0; channel < 3; channel++)
      block[channel] += pixels[4 * index + channel] / BLOCK_SIZE ** 2;
  }
  return blocks;
}
