import {VectorTile} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';

import {LABEL_LAYER, PAINT_RULES} from '../tileSchema';
import {decodeGeometry, indexGeometry} from './decodeGeometry';
import type {MapTile, TileFeature, TileLabel} from './MapSource';
import {parseLabel} from './parseLabel';
import {convertFromTileUnits, type TileAddress} from './tileAddress';

function decodeLabels(
  features: readonly TileFeature[],
  address: TileAddress,
): TileLabel[] {
  const labels: TileLabel[] = [];
  for (const {properties, parts} of features) {
    const label = parseLabel(properties);
    const {coordinates} = parts[0];
    for (let index = 0; label && index < coordinates.length; index += 2) {
      const point = {x: coordinates[index], y: coordinates[index + 1]};
      labels.push({...label, position: convertFromTileUnits(point, address)});
    }
  }
  return labels;
}

/** Throws when the labels or a painted layer of the uncompressed `bytes` are malformed. */
export function decodeTile(bytes: Uint8Array, address: TileAddress): MapTile {
  const {layers} = new VectorTile(new PbfReader(bytes));
  const geometryIndex = indexGeometry(bytes);
  const decodedLayers = new Map<string, TileFeature[]>();

  function* readFeatures(layerName: string): Iterable<TileFeature> {
    const offsets = geometryIndex.get(layerName) ?? [];
    for (const [index, offset] of offsets.entries()) {
      yield {
        properties: layers[layerName].feature(index).properties,
        parts: decodeGeometry(bytes, offset),
      };
    }
  }

  function getFeatures(layerName: string): TileFeature[] {
    if (!geometryIndex.has(layerName)) {
      return [];
    }
    const features = decodedLayers.get(layerName) ?? [
      ...readFeatures(layerName),
    ];
    decodedLayers.set(layerName, features);
    return features;
  }

  PAINT_RULES.forEach(rule => getFeatures(rule.layer));
  const labels = decodeLabels([...readFeatures(LABEL_LAYER)], address);
  return {address, labels, getFeatures, readFeatures};
}
