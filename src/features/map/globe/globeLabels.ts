import {RADIANS_PER_DEGREE} from '@/utils/geo';

import {createCoordinateLabel} from '../basemap/listCoordinateLabels';
import type {MapLabel} from '../labels/MapLabel';
import type {ErrorListener, MapTile} from '../pack/MapSource';
import {parseLabel} from '../pack/parseLabel';
import {visitFeatures} from '../pack/visitFeatures';
import {GLOBE_LAYERS, TILE_SIZE_PT} from '../tileSchema';
import {listLabelledCrossings} from './globeGraticule';
import type {GlobeProjection} from './globeProjection';
import {convertFromGlobeUnits} from './globeTile';

const MAJOR_KINDS: MapLabel['kind'][] = [
  'ocean',
  'sea',
  'country',
  'city',
  'island',
];
/** Nearer to the limb, the ground is too foreshortened to label. */
const MIN_LABEL_DEPTH = 0.5;
/** About how far a label's text reaches from its position. */
const TEXT_REACH_PT = 20;
const TEXT_REACH_PT_PER_CHARACTER = 3.6;
/** Even the smallest globe names the oceans and the largest countries and cities. */
const MIN_LABEL_ZOOM = 1.2;
/** A country with a longer name needs a proportionally larger globe. */
const SHORT_NAME_LENGTH = 7;
/** On a smaller globe, the name of a polar ocean would cover its shores. */
const MIN_POLAR_OCEAN_RADIUS_PT = 300;
const MIN_POLAR_OCEAN_LAT = 55;
/** A sea is named only where its name fits between its coasts. */
const SEA_ZOOM_MARGIN = 0.6;

/** The view zoom to compare with the label's `minZoom`. The ground is foreshortened by `depth`. */
function calculateLabelZoom(label: MapLabel, radiusPt: number, depth: number) {
  const zoom = Math.log2((2 * Math.PI * radiusPt * depth) / TILE_SIZE_PT);
  if (label.kind === 'country') {
    const lengthRatio = Math.max(1, label.name.length / SHORT_NAME_LENGTH);
    return Math.max(MIN_LABEL_ZOOM, zoom - Math.log2(lengthRatio));
  }
  if (label.kind !== 'sea') {
    return Math.max(MIN_LABEL_ZOOM, zoom);
  }
  // `minZoom` assumes Mercator, which enlarges the seas of high latitudes.
  const cosLat = Math.cos(label.position.lat * RADIANS_PER_DEGREE);
  return zoom + Math.log2(cosLat) - SEA_ZOOM_MARGIN;
}

function isPolarOcean({kind, position}: MapLabel): boolean {
  return kind === 'ocean' && Math.abs(position.lat) > MIN_POLAR_OCEAN_LAT;
}

function fitsGlobe(
  label: MapLabel,
  {disc, getDepth, project}: GlobeProjection,
) {
  if (isPolarOcean(label) && disc.radiusPt < MIN_POLAR_OCEAN_RADIUS_PT) {
    return false;
  }
  const depth = getDepth(label.position);
  const point = depth >= MIN_LABEL_DEPTH ? project(label.position) : null;
  if (!point) {
    return false;
  }
  const textReachPt = Math.hypot(
    Math.abs(point.x - disc.center.x) +
      TEXT_REACH_PT +
      TEXT_REACH_PT_PER_CHARACTER * label.name.length,
    Math.abs(point.y - disc.center.y) + TEXT_REACH_PT,
  );
  return (
    textReachPt <= disc.radiusPt &&
    label.minZoom <= calculateLabelZoom(label, disc.radiusPt, depth)
  );
}

export async function loadGlobeLabels(
  tile: MapTile,
  projection: GlobeProjection,
  onError?: ErrorListener,
): Promise<MapLabel[]> {
  const labels: MapLabel[] = [];
  await visitFeatures(
    tile,
    GLOBE_LAYERS.labels,
    ({properties, parts}) => {
      const label = parseLabel(properties);
      if (label && MAJOR_KINDS.includes(label.kind)) {
        labels.push({
          ...label,
          position: convertFromGlobeUnits(parts[0].bounds),
        });
      }
    },
    onError,
  );
  return labels.filter(label => fitsGlobe(label, projection));
}

export function listGridLabels(projection: GlobeProjection): MapLabel[] {
  return listLabelledCrossings()
    .map(createCoordinateLabel)
    .filter(label => fitsGlobe(label, projection));
}
