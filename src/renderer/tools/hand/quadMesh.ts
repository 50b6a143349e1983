/** A closed surface of quadrilaterals. */
export interface QuadMesh {
  /** `stride` values for each vertex, starting with x, y and z. */
  vertices: Float32Array;
  stride: number;
  /** Four vertex indices for each face, counterclockwise from outside. */
  corners: Uint16Array;
}

function getNextCorner(cornerIndex: number): number {
  return cornerIndex % 4 === 3 ? cornerIndex - 3 : cornerIndex + 1;
}

/** Returns the index of the edge that leaves each corner. The two faces at an edge get the same index. */
function getEdgeIndices(corners: Uint16Array, vertexCount: number): Uint16Array {
  const indicesByKey = new Map<number, number>();
  return corners.map((start, cornerIndex) => {
    const end = corners[getNextCorner(cornerIndex)];
    const key = start < end ? start * vertexCount + end : end * vertexCount + start;
    if (!indicesByKey.has(key)) indicesByKey.set(key, indicesByKey.size);
    return indicesByKey.get(key)!;
  });
}

/** Applies one level of Catmull-Clark subdivision to all of each vertex's values. */
export function subdivideMesh({vertices, stride, corners}: QuadMesh): QuadMesh {
  const vertexCount = vertices.length / stride;
  const cornerCount = corners.length;
  const firstEdgeVertex = vertexCount + cornerCount / 4;
  const edgeIndices = getEdgeIndices(corners, vertexCount);
  const valences = new Uint8Array(vertexCount);
  const newVertices = new Float32Array((firstEdgeVertex + cornerCount / 2) * stride);
  const newCorners = new Uint16Array(4 * cornerCount);

  for (let cornerIndex = 0; cornerIndex < cornerCount; cornerIndex++) {
    const offset = corners[cornerIndex] * stride;
    const faceOffset = (vertexCount + (cornerIndex >> 2)) * stride;
    valences[corners[cornerIndex]]++;
    for (let index = 0; index < stride; index++)
      newVertices[faceOffset + index] += vertices[offset + index] / 4;
  }

  for (let cornerIndex = 0; cornerIndex < cornerCount; cornerIndex++) {
    const nextCorner = getNextCorner(cornerIndex);
    const start = corners[cornerIndex];
    const end = corners[nextCorner];
    const face = vertexCount + (cornerIndex >> 2);
    const edge = firstEdgeVertex + edgeIndices[cornerIndex];
    const valence = valences[start];
    for (let index = 0; index < stride; index++) {
      const startValue = vertices[start * stride + index];
      const faceValue = newVertices[face * stride + index];
      newVertices[edge * stride + index] += (startValue + faceValue) / 4;
      newVertices[start * stride + index] +=
        ((valence - 2) * startValue + vertices[end * stride + index] + faceValue) / (valence * valence);
    }
    newCorners[4 * cornerIndex] = face;
    newCorners[4 * cornerIndex + 1] = edge;
    newCorners[4 * cornerIndex + 2] = end;
    newCorners[4 * cornerIndex + 3] = firstEdgeVertex + edgeIndices[nextCorner];
  }
  return {vertices: newVertices, stride, corners: newCorners};
}

/** Returns unit vertex normals. BufferGeometry.computeVertexNormals is several times slower without a JIT. */
export function computeNormals({vertices, stride, corners}: QuadMesh): Float32Array {
  const normals = new Float32Array((3 * vertices.length) / stride);
  for (let firstCorner = 0, cornerCount = corners.length; firstCorner < cornerCount; firstCorner += 4) {
    const a = corners[firstCorner] * stride;
    const b = corners[firstCorner + 1] * stride;
    const c = corners[firstCorner + 2] * stride;
    const d = corners[firstCorner + 3] * stride;
    const ux = vertices[c] - vertices[a];
    const uy = vertices[c + 1] - vertices[a + 1];
    const uz = vertices[c + 2] - vertices[a + 2];
    const vx = vertices[d] - vertices[b];
    const vy = vertices[d + 1] - vertices[b + 1];
    const vz = vertices[d + 2] - vertices[b + 2];
    for (let cornerIndex = firstCorner; cornerIndex < firstCorner + 4; cornerIndex++) {
      const offset = 3 * corners[cornerIndex];
      normals[offset] += uy * vz - uz * vy;
      normals[offset + 1] += uz * vx - ux * vz;
      normals[offset + 2] += ux * vy - uy * vx;
    }
  }
  for (let offset = 0, valueCount = normals.length; offset < valueCount; offset += 3) {
    const length = Math.hypot(normals[offset], normals[offset + 1], normals[offset + 2]);
    for (let index = offset; index < offset + 3; index++) normals[index] /= length;
  }
  return normals;
}

export function getTriangleIndices({corners}: QuadMesh): Uint16Array {
  const indices = new Uint16Array(1.5 * corners.length);
  for (let faceIndex = 0, faceCount = corners.length / 4; faceIndex < faceCount; faceIndex++) {
    const offset = 6 * faceIndex;
    indices[offset] = indices[offset + 3] = corners[4 * faceIndex];
    indices[offset + 1] = corners[4 * faceIndex + 1];
    indices[offset + 2] = indices[offset + 4] = corners[4 * faceIndex + 2];
    indices[offset + 5] = corners[4 * faceIndex + 3];
  }
  return indices;
}
