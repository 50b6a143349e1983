import type {ExpoWebGLRenderingContext} from 'expo-gl';
import {createStubContext} from '../../../dev/gl/createStubContext';

export interface FrameCost {
  drawCallCount: number;
  /** Distinct vertices per instance, summed over instances. */
  vertexCount: number;
  /** The point sprites among them. */
  cellCount: number;
  chunkCount: number;
  uploadedByteCount: number;
  maxTextureSize: number;
}

const NO_COST: FrameCost = {
  drawCallCount: 0,
  vertexCount: 0,
  cellCount: 0,
  chunkCount: 0,
  uploadedByteCount: 0,
  maxTextureSize: 0,
};

/** Returns a stub context, and a function that returns the cost of the GL calls made since it was last called. */
export function createCostRecorder(): {context: ExpoWebGLRenderingContext; takeCost: () => FrameCost} {
  const context = createStubContext();
  let cost = {...NO_COST};
  let vertexArray: {indexBuffer?: {vertexCount: number}} = {};
  let boundBuffer = {vertexCount: 0};
  const recordUpload = (...args: unknown[]): void => {
    cost.uploadedByteCount += args.find(ArrayBuffer.isView)!.byteLength;
  };
  const recordDraw = (vertexCount: number): void => {
    cost.drawCallCount++;
    cost.vertexCount += vertexCount;
  };
  Object.assign(context, {
    bindVertexArray: (array: typeof vertexArray | null) => (vertexArray = array ?? {}),
    bindBuffer(target: number, buffer: typeof boundBuffer) {
      boundBuffer = buffer;
      if (target === context.ELEMENT_ARRAY_BUFFER) vertexArray.indexBuffer = buffer;
    },
    bufferData(target: number, values: Uint16Array) {
      if (target === context.ELEMENT_ARRAY_BUFFER) boundBuffer.vertexCount = new Set(values).size;
    },
    drawArrays(_mode: number, _first: number, count: number) {
      cost.cellCount += count;
      recordDraw(count);
    },
    drawElements: () => recordDraw(vertexArray.indexBuffer!.vertexCount),
    drawElementsInstanced(...[, , , , instanceCount]: number[]) {
      cost.chunkCount = instanceCount;
      recordDraw(vertexArray.indexBuffer!.vertexCount * instanceCount);
    },
    texStorage2D(...[, , , width, height]: number[]) {
      cost.maxTextureSize = Math.max(cost.maxTextureSize, width, height);
    },
    bufferSubData: recordUpload,
    texSubImage2D: recordUpload,
    uniform4fv: recordUpload,
  });
  return {
    context,
    takeCost() {
      const takenCost = cost;
      cost = {...NO_COST};
      return takenCost;
    },
  };
}
