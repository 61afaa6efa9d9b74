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
/** Nearer to the limb, a label's text would reach into the sky. */
const LIMB_CLEARANCE_PT = 20;
const LIMB_CLEARANCE_PT_PER_CHARACTER = 3.6;
/** Even the smallest globe names the oceans and the largest countries and cities. */
const MIN_LABEL_ZOOM = 1.2;
/** A sea is named only where its name fits between its coasts. */
const SEA_ZOOM_MARGIN = 0.6;

/** The view zoom to compare with the label's `minZoom`. The ground is foreshortened by `depth`. */
function calculateLabelZoom(label: MapLabel, radiusPt: number, depth: number) {
  const zoom = Math.log2((2 * Math.PI * radiusPt * depth) / TILE_SIZE_PT);
  if (label.kind !== 'sea') {
    return Math.max(MIN_LABEL_ZOOM, zoom);
  }
  // `minZoom` assumes Mercator, which enlarges the seas of high latitudes.
  const cosLat = Math.cos(label.position.lat * RADIANS_PER_DEGREE);
  return zoom + Math.log2(cosLat) - SEA_ZOOM_MARGIN;
}

function fitsGlobe(label: MapLabel, {disc, getDepth}: GlobeProjection) {
  const depth = getDepth(label.position);
  const limbDistancePt = disc.radiusPt * (1 - Math.sqrt(1 - depth ** 2));
  return (
    depth > 0 &&
    limbDistancePt >=
      LIMB_CLEARANCE_PT + LIMB_CLEARANCE_PT_PER_CHARACTER * label.name.length &&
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
