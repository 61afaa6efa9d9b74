import {PbfWriter} from 'pbf';

import {TILE_EXTENT} from '@/features/map/tileSchema';

import type {Path, PathType} from '../geometry/path';

type PropertyValue = string | number | boolean;

export interface TileFeature {
  type: PathType | 'point';
  /** In integer tile units. A point feature has one path of all its points. */
  paths: Path[];
  properties?: Record<string, PropertyValue>;
}

export interface TileLayer {
  name: string;
  features: TileFeature[];
}

// Field and command numbers of the Mapbox Vector Tile specification.
const SPECIFICATION_VERSION = 2;
const TILE_FIELD = {layers: 3};
const LAYER_FIELD = {
  name: 1,
  features: 2,
  keys: 3,
  values: 4,
  extent: 5,
  version: 15,
};
const FEATURE_FIELD = {tags: 2, type: 3, geometry: 4};
const VALUE_FIELD = {string: 1, double: 3, integer: 6, boolean: 7};
const GEOMETRY_TYPE = {point: 1, line: 2, polygon: 3};
const COMMAND = {moveTo: 1, lineTo: 2, closePath: 7};

function encodeZigZag(value: number): number {
  return (value << 1) ^ (value >> 31);
}

function encodeGeometry({type, paths}: TileFeature): number[] {
  const integers: number[] = [];
  let cursorX = 0;
  let cursorY = 0;

  function addCommand(command: number, path: Path, start: number, end: number) {
    integers.push(command | (((end - start) / 2) << 3));
    for (let index = start; index < end; index += 2) {
      integers.push(
        encodeZigZag(path[index] - cursorX),
        encodeZigZag(path[index + 1] - cursorY),
      );
      cursorX = path[index];
      cursorY = path[index + 1];
    }
  }

  for (const path of paths) {
    addCommand(COMMAND.moveTo, path, 0, type === 'point' ? path.length : 2);
    if (type === 'line') {
      addCommand(COMMAND.lineTo, path, 2, path.length);
    } else if (type === 'polygon') {
      addCommand(COMMAND.lineTo, path, 2, path.length - 2);
      integers.push(COMMAND.closePath | (1 << 3));
    }
  }
  return integers;
}

function writeValue(value: PropertyValue, pbf: PbfWriter): void {
  if (typeof value === 'string') {
    pbf.writeStringField(VALUE_FIELD.string, value);
  } else if (typeof value === 'boolean') {
    pbf.writeBooleanField(VALUE_FIELD.boolean, value);
  } else if (Number.isInteger(value)) {
    pbf.writeSVarintField(VALUE_FIELD.integer, value);
  } else {
    pbf.writeDoubleField(VALUE_FIELD.double, value);
  }
}

function writeFeature(
  {feature, tags}: {feature: TileFeature; tags: number[]},
  pbf: PbfWriter,
): void {
  pbf.writePackedVarint(FEATURE_FIELD.tags, tags);
  pbf.writeVarintField(FEATURE_FIELD.type, GEOMETRY_TYPE[feature.type]);
  pbf.writePackedVarint(FEATURE_FIELD.geometry, encodeGeometry(feature));
}

function internValue<Value>(
  indexByValue: Map<Value, number>,
  value: Value,
): number {
  const index = indexByValue.get(value) ?? indexByValue.size;
  indexByValue.set(value, index);
  return index;
}

function writeLayer({name, features}: TileLayer, pbf: PbfWriter): void {
  const keys = new Map<string, number>();
  const values = new Map<PropertyValue, number>();
  pbf.writeVarintField(LAYER_FIELD.version, SPECIFICATION_VERSION);
  pbf.writeStringField(LAYER_FIELD.name, name);
  pbf.writeVarintField(LAYER_FIELD.extent, TILE_EXTENT);
  for (const feature of features) {
    const tags = Object.entries(feature.properties ?? {}).flatMap(
      ([key, value]) => [internValue(keys, key), internValue(values, value)],
    );
    pbf.writeMessage(LAYER_FIELD.features, writeFeature, {feature, tags});
  }
  for (const key of keys.keys()) {
    pbf.writeStringField(LAYER_FIELD.keys, key);
  }
  for (const value of values.keys()) {
    pbf.writeMessage(LAYER_FIELD.values, writeValue, value);
  }
}

/** Encodes the non-empty layers. Concatenated results form one valid tile. */
export function encodeLayers(layers: TileLayer[]): Uint8Array {
  const pbf = new PbfWriter();
  for (const layer of layers) {
    const features = layer.features.filter(({paths}) => paths.length > 0);
    if (features.length > 0) {
      pbf.writeMessage(TILE_FIELD.layers, writeLayer, {...layer, features});
    }
  }
  return pbf.finish();
}
