import {groups} from 'd3-array';

import {convertToGlobeUnits} from '@/features/map/globe/globeTile';
import {
  GLOBE_LAYERS,
  MAX_GLOBE_FEATURE_VERTEX_COUNT,
} from '@/features/map/tileSchema';
import type {Position} from '@/models/Position';

import {convertGeometry} from '../geometry/convertGeometry';
import {roundPath, type Path} from '../geometry/path';
import type {Anchor} from '../labels/buildLabelLayers';
import {clusterLights} from '../labels/buildLightLayers';
import type {Label} from '../labels/label';
import {readTopoJsonFile} from '../sources/dataFiles';
import type {TileFeature, TileLayer} from '../tiles/encodeLayers';
import {generalizeGlobePath} from './generalizeGlobePath';

const BORDER_TOLERANCE = 2.5;
const MAX_LABEL_MIN_ZOOM = 3.6;
const LIGHT_CLUSTER_SIZE_DEG = 0.5;

function createPointPath(position: Position): number[] {
  const {x, y} = convertToGlobeUnits(position);
  return roundPath([x, y]);
}

/** Groups consecutive paths so that no group exceeds the vertex limit. */
function batchPaths<BatchedPath extends Path>(
  paths: BatchedPath[],
): BatchedPath[][] {
  const batches: BatchedPath[][] = [];
  let vertexCount = Infinity;
  for (const path of paths) {
    if (vertexCount + path.length / 2 > MAX_GLOBE_FEATURE_VERTEX_COUNT) {
      batches.push([]);
      vertexCount = 0;
    }
    batches[batches.length - 1].push(path);
    vertexCount += path.length / 2;
  }
  return batches;
}

function buildBorderFeatures(): TileFeature[] {
  const lines = readTopoJsonFile('country-borders')
    .flatMap(({geometry}) => convertGeometry(geometry, convertToGlobeUnits))
    .map(line => generalizeGlobePath(line, BORDER_TOLERANCE))
    .filter(line => line.length > 2);
  return batchPaths(lines).map(paths => ({type: 'line', paths}));
}

function buildLabelFeatures(labels: Anchor[]): TileFeature[] {
  return labels
    .filter(({properties}) => properties.minZoom <= MAX_LABEL_MIN_ZOOM)
    .map(label => ({
      type: 'point',
      paths: [createPointPath(label)],
      properties: label.properties,
    }));
}

function buildLightFeatures(cityLabels: Label[]): TileFeature[] {
  return groups(
    clusterLights(cityLabels, LIGHT_CLUSTER_SIZE_DEG),
    ({brightness}) => brightness,
  ).flatMap(([brightness, lights]) =>
    batchPaths(lights.map(createPointPath)).map((points): TileFeature => ({
      type: 'point',
      paths: [points.flat()],
      properties: {brightness},
    })),
  );
}

function buildAreaFeatures(baseName: string): TileFeature[] {
  return readTopoJsonFile<{name: string}>(baseName).map(
    ({geometry, properties}) => ({
      type: 'polygon',
      paths: convertGeometry(geometry, convertToGlobeUnits).map(roundPath),
      properties,
    }),
  );
}

/** Omits the leases and disputed areas, which have no label. */
function buildCountryFeatures(labels: Anchor[]): TileFeature[] {
  const countryNames = new Set(
    labels
      .filter(({properties}) => properties.kind === 'country')
      .map(({properties}) => properties.name),
  );
  return buildAreaFeatures('countries').filter(({properties}) =>
    countryNames.has(String(properties?.name)),
  );
}

/** Builds every globe layer but the tints. */
export function buildGlobeOverlays(
  labels: Anchor[],
  cityLabels: Label[],
): TileLayer[] {
  return [
    {name: GLOBE_LAYERS.borders, features: buildBorderFeatures()},
    {name: GLOBE_LAYERS.labels, features: buildLabelFeatures(labels)},
    {name: GLOBE_LAYERS.lights, features: buildLightFeatures(cityLabels)},
    {name: GLOBE_LAYERS.seas, features: buildAreaFeatures('seas')},
    {name: GLOBE_LAYERS.countries, features: buildCountryFeatures(labels)},
  ];
}
