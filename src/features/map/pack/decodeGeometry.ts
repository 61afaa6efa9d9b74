/**
 * Reads MVT geometry into flat integer arrays. The vector-tile package's
 * `loadGeometry` allocates an object per vertex, and repeats a corrupt
 * ClosePath command until memory runs out.
 */
import {PbfReader} from 'pbf';

import type {GeometryPart} from './MapSource';

const TILE_LAYER_FIELD = 3;
const LAYER_NAME_FIELD = 1;
const LAYER_FEATURE_FIELD = 2;
const FEATURE_GEOMETRY_FIELD = 4;

const MOVE_TO = 1;
const LINE_TO = 2;
const CLOSE_PATH = 7;

interface LayerIndex {
  name: string;
  offsets: number[];
}

function readFeatureField(field: number, offsets: number[], pbf: PbfReader) {
  if (field === FEATURE_GEOMETRY_FIELD) {
    offsets.push(pbf.pos);
  }
}

function readLayerField(field: number, layer: LayerIndex, pbf: PbfReader) {
  if (field === LAYER_NAME_FIELD) {
    layer.name = pbf.readString();
  } else if (field === LAYER_FEATURE_FIELD) {
    pbf.readMessage(readFeatureField, layer.offsets);
  }
}

/** Maps each layer name to the byte offset of each feature's geometry. */
export function indexGeometry(bytes: Uint8Array): Map<string, number[]> {
  return new PbfReader(bytes).readFields((field, index, pbf) => {
    if (field === TILE_LAYER_FIELD) {
      const layer = pbf.readMessage(readLayerField, {name: '', offsets: []});
      index.set(layer.name, layer.offsets);
    }
  }, new Map<string, number[]>());
}

export function decodeGeometry(
  bytes: Uint8Array,
  offset: number,
): GeometryPart[] {
  const pbf = new PbfReader(bytes);
  // The field's one-byte tag tells the reader that the integers are packed.
  pbf.pos = offset - 1;
  pbf.nextField();
  const integers = pbf.readPackedVarint();
  const coordinates = new Int16Array(integers.length);

  const parts: GeometryPart[] = [];
  let readIndex = 0;
  let writeIndex = 0;
  let x = 0;
  let y = 0;
  while (readIndex < integers.length) {
    if ((integers[readIndex] & 7) !== MOVE_TO) {
      throw new Error(`Geometry at offset=${offset} lacks a MoveTo command`);
    }
    const startIndex = writeIndex;
    let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
    do {
      const vertexCount = integers[readIndex++] >>> 3;
      const endIndex = readIndex + 2 * vertexCount;
      if (endIndex > integers.length) {
        throw new Error(`vertexCount=${vertexCount} exceeds the geometry`);
      }
      while (readIndex < endIndex) {
        const zigzagX = integers[readIndex++];
        const zigzagY = integers[readIndex++];
        x += (zigzagX >>> 1) ^ -(zigzagX & 1);
        y += (zigzagY >>> 1) ^ -(zigzagY & 1);
        coordinates[writeIndex++] = x;
        coordinates[writeIndex++] = y;
        minX = x < minX ? x : minX;
        maxX = x > maxX ? x : maxX;
        minY = y < minY ? y : minY;
        maxY = y > maxY ? y : maxY;
      }
    } while ((integers[readIndex] & 7) === LINE_TO);

    const isClosed = (integers[readIndex] & 7) === CLOSE_PATH;
    readIndex += isClosed ? 1 : 0;
    parts.push({
      coordinates: coordinates.subarray(startIndex, writeIndex),
      isClosed,
      bounds: {x: minX, y: minY, width: maxX - minX, height: maxY - minY},
    });
  }
  return parts;
}
