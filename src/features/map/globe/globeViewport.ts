import type {Position} from '@/models/Position';
import {sampleGreatCircle} from '@/utils/geo';

import {
  containsPoint,
  createCenteredRect,
  getCenter,
  uniteRects,
  type Rect,
} from '../geometry';
import {
  getFitAreas,
  updateFit,
  type Fit,
  type FittedViewport,
  type RouteFitInput,
} from '../viewport/routeFit';
import {
  createGlobeProjection,
  type Disc,
  type GlobeCamera,
  type GlobeProjection,
} from './globeProjection';
import {selectGlobeCamera} from './selectGlobeCamera';

const UNIT_DISC: Disc = {center: {x: 0, y: 0}, radiusPt: 1};
const ROUTE_SAMPLE_STEP_NM = 200;
/** The sky starts at the screen's top, or this far above the fit area if a tall inset lies between. */
const MAX_HEADROOM_PT = 190;
/** The sky's height, as a share of the distance from its top to the route's middle. */
const SKY_RATIO = 0.14;
/** A route that would fill less of the free area under the sky is shown from closer by, without sky. */
const MIN_ROUTE_FILL_RATIO = 0.25;
/** The globe's layers are too coarse for a greater scale. */
const MAX_RADIUS_PT = 4000;
/** The globe turns before the aircraft comes this near to the limb. */
const MIN_AIRCRAFT_DEPTH = 0.1;

export interface GlobeViewport {
  projection: GlobeProjection;
  /** The screen. */
  area: Rect;
}

export type GlobeFit = Fit<GlobeViewport>;

function getUnitBounds(camera: GlobeCamera, positions: Position[]): Rect {
  const {project} = createGlobeProjection(camera, UNIT_DISC);
  return positions
    .flatMap(position => project(position) ?? [])
    .map(point => createCenteredRect(point, 0))
    .reduce(uniteRects);
}

/** The disc that centres `unitBounds`, a part of the unit disc, in `fitArea`. */
function fitDisc(unitBounds: Rect, fitArea: Rect): Disc {
  const unitCenter = getCenter(unitBounds);
  const fitCenter = getCenter(fitArea);
  const fillingRadiusPt = Math.min(
    MAX_RADIUS_PT,
    fitArea.width / unitBounds.width,
    fitArea.height / unitBounds.height,
  );
  const skyTop = Math.max(0, fitArea.y - MAX_HEADROOM_PT);
  const skyRadiusPt =
    ((fitCenter.y - skyTop) * (1 - SKY_RATIO)) / (1 + unitCenter.y);
  const radiusPt =
    skyRadiusPt >= fillingRadiusPt * MIN_ROUTE_FILL_RATIO
      ? Math.min(skyRadiusPt, fillingRadiusPt)
      : fillingRadiusPt;
  return {
    center: {
      x: fitCenter.x - unitCenter.x * radiusPt,
      y: fitCenter.y - unitCenter.y * radiusPt,
    },
    radiusPt,
  };
}

function fitGlobe(input: RouteFitInput): FittedViewport<GlobeViewport> {
  const {origin, destination, trail, position, layout} = input;
  const flightPositions = [
    ...sampleGreatCircle(origin, destination, ROUTE_SAMPLE_STEP_NM),
    ...sampleGreatCircle(position ?? origin, destination, ROUTE_SAMPLE_STEP_NM),
    ...trail,
  ];
  const camera = selectGlobeCamera(input, flightPositions);
  const {fitArea, limits} = getFitAreas(layout);
  const disc = fitDisc(getUnitBounds(camera, flightPositions), fitArea);
  const projection = createGlobeProjection(camera, disc);
  return {
    viewport: {projection, area: {x: 0, y: 0, ...layout.size}},
    isShown(flown) {
      const point = projection.project(flown);
      return (
        point !== null &&
        containsPoint(limits, point) &&
        projection.getDepth(flown) >= MIN_AIRCRAFT_DEPTH
      );
    },
  };
}

/** Centres the flight in the free area, with the aircraft on the near side. */
export function updateGlobeFit(
  previous: GlobeFit | null,
  input: RouteFitInput,
): GlobeFit {
  return updateFit(previous, input, fitGlobe);
}
