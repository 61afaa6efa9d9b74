import {VectorTile} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';

import {convertFromMercator} from '../mercator';
import {LABEL_LAYER, PAINT_RULES, TILE_EXTENT} from '../tileSchema';
import {decodeGeometry, indexGeometry} from './decodeGeometry';
import type {MapTile, TileFeature, TileLabel} from './MapSource';
import {parseLabel} from './parseLabel';
import type {TileAddress} from './tileAddress';

function decodeLabels(
  features: readonly TileFeature[],
  {zoom, x, y}: TileAddress,
): TileLabel[] {
  return features.flatMap(({properties, parts}) => {
    const label = parseLabel(properties);
    const {coordinates} = parts[0];
    const position = convertFromMercator({
      x: (x + coordinates[0] / TILE_EXTENT) / 2 ** zoom,
      y: (y + coordinates[1] / TILE_EXTENT) / 2 ** zoom,
    });
    return label ? {...label, position} : [];
  });
}

/** Throws when the labels or a painted layer of the uncompressed `bytes` are malformed. */
export function decodeTile(bytes: Uint8Array, address: TileAddress): MapTile {
  const {layers} = new VectorTile(new PbfReader(bytes));
  const geometryIndex = indexGeometry(bytes);
  const decodedLayers = new Map<string, TileFeature[]>();

  function decodeLayer(layerName: string): TileFeature[] {
    return (geometryIndex.get(layerName) ?? []).map((offset, index) => ({
      properties: layers[layerName].feature(index).properties,
      parts: decodeGeometry(bytes, offset),
    }));
  }

  function getFeatures(layerName: string): TileFeature[] {
    const features = decodedLayers.get(layerName) ?? decodeLayer(layerName);
    decodedLayers.set(layerName, features);
    return features;
  }

  PAINT_RULES.forEach(rule => getFeatures(rule.layer));
  const labels = decodeLabels(decodeLayer(LABEL_LAYER), address);
  return {address, labels, getFeatures};
}
