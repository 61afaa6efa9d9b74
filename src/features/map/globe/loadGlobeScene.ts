import {colors} from '@/constants/colors';
import {yieldToEventLoop} from '@/utils/yieldToEventLoop';

import type {DisplayTile} from '../DisplayTile';
import type {MapLabel} from '../labels/MapLabel';
import type {
  ErrorListener,
  GeometryPart,
  MapSource,
  MapTile,
  TileFeature,
} from '../pack/MapSource';
import {visitFeatures} from '../pack/visitFeatures';
import {GLOBE_BASE_COLOR, GLOBE_LAYERS} from '../tileSchema';
import {
  buildGlobeTiles,
  listEmptyGlobeTiles,
  type ProjectedLayer,
} from './buildGlobeTiles';
import {listGraticuleParts} from './globeGraticule';
import {listGridLabels, loadGlobeLabels} from './globeLabels';
import type {GlobeProjection} from './globeProjection';
import {GLOBE_RULES} from './globeStyle';
import {loadGlobeTile} from './globeTile';
import type {GlobeViewport} from './globeViewport';
import {projectPart} from './projectPart';

/** Everything that the globe's basemap draws for one viewport. */
export interface GlobeScene {
  viewport: GlobeViewport;
  source: MapSource | null;
  /** The fill of the disc, under the shapes of `tiles`. */
  baseColor: string;
  tiles: readonly DisplayTile[];
  labels: readonly MapLabel[];
}

/** The sky, the atmosphere and a dark disc, which need no loading. */
export function createEmptyGlobeScene(viewport: GlobeViewport): GlobeScene {
  return {
    viewport,
    source: null,
    baseColor: colors.map.background,
    tiles: listEmptyGlobeTiles(viewport),
    labels: [],
  };
}

function projectParts(parts: GeometryPart[], projection: GlobeProjection) {
  return parts.flatMap(part => projectPart(part, projection) ?? []);
}

/** The tints in draw order, then the borders. Empty if `tile` has no readable tint. */
async function projectLayers(
  tile: MapTile,
  projection: GlobeProjection,
  onError?: ErrorListener,
): Promise<ProjectedLayer[]> {
  const tints: ProjectedLayer[] = [];
  const borders: ProjectedLayer = {rule: GLOBE_RULES.borders, parts: []};

  function addTint({properties, parts}: TileFeature) {
    const color = String(properties.color);
    const opacity = Number(properties.opacity);
    const layer = `${color}/${opacity}`;
    if (tints.at(-1)?.rule.layer !== layer) {
      tints.push({rule: {layer, type: 'fill', color, opacity}, parts: []});
    }
    tints.at(-1)?.parts.push(...projectParts(parts, projection));
  }

  function addBorder({parts}: TileFeature) {
    borders.parts.push(...projectParts(parts, projection));
  }

  await visitFeatures(tile, GLOBE_LAYERS.tints, addTint, onError);
  await visitFeatures(tile, GLOBE_LAYERS.borders, addBorder, onError);
  return tints.length > 0 ? [...tints, borders] : [];
}

/** Projects the globe in short tasks. Without a readable pack, it is a coordinate grid. */
export async function loadGlobeScene(
  source: MapSource | null,
  viewport: GlobeViewport,
  _previous: GlobeScene | null,
  onError?: ErrorListener,
): Promise<GlobeScene> {
  const {projection} = viewport;
  const tile = await loadGlobeTile(source, onError);
  const layers = tile ? await projectLayers(tile, projection, onError) : [];
  await yieldToEventLoop();
  const graticuleParts = projectParts(listGraticuleParts(), projection);

  if (!tile || layers.length === 0) {
    const grid = {rule: GLOBE_RULES.grid, parts: graticuleParts};
    return {
      viewport,
      source,
      baseColor: colors.map.background,
      labels: listGridLabels(projection),
      tiles: await buildGlobeTiles([grid], viewport),
    };
  }
  const graticule = {rule: GLOBE_RULES.graticule, parts: graticuleParts};
  return {
    viewport,
    source,
    baseColor: GLOBE_BASE_COLOR,
    labels: await loadGlobeLabels(tile, projection, onError),
    tiles: await buildGlobeTiles([...layers, graticule], viewport),
  };
}
