import fc from 'fast-check';

import {updateOverlay} from '@/features/map/overlay';

import {createScreenProjection, TABLET_SCREEN} from './mapLayouts';

export const PROJECTION = createScreenProjection({lat: 46, lon: 8}, 20);
export const PANEL = {x: 24, y: 662, width: 1146, height: 148};

export const getPosition = (x, y) => PROJECTION.unproject({x, y});

export function createTown(name, x, y, rank = 0) {
  return {
    kind: 'city',
    name,
    rank,
    minZoom: 0,
    position: getPosition(x, y),
    isCapital: false,
    population: 5000,
  };
}

const TOWNS = fc
  .sample(fc.noBias(fc.tuple(fc.nat(1800), fc.nat(1200))), {
    seed: 1,
    numRuns: 400,
  })
  .map(([x, y], index) => createTown(`Town ${index}`, x - 300, y - 200, index));

export const OVERLAY_INPUT = {
  projection: PROJECTION,
  area: TABLET_SCREEN,
  view: TABLET_SCREEN,
  isPanning: false,
  obstacles: [PANEL],
  labels: TOWNS,
  origin: {name: 'Geneva', ...getPosition(300, 150)},
  destination: {name: 'Milan', ...getPosition(900, 620)},
  trail: [],
  position: null,
  altUnit: 'ft',
  aircraftSizePt: 62,
  scale: 1,
};

export const layOutOverlay = (overrides = {}, previous = null) =>
  updateOverlay(previous, {...OVERLAY_INPUT, ...overrides});
export const listLabelLines = overlay =>
  overlay.annotations.labels.flatMap(placed => placed.lines);
