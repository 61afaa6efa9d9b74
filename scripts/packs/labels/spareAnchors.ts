/**
 * A view often shows a country, a state or a sea without its main anchor. Spare
 * anchors stand wherever else its name fits. The renderer uses the first free one.
 */
import {cross, range} from 'd3-array';

import type {Point} from '@/features/map/geometry';
import {convertFromMercator} from '@/features/map/mercator';
import {
  MAX_TILE_ZOOM,
  TILE_SIZE_PT,
  type LabelProperties,
} from '@/features/map/tileSchema';
import {RADIANS_PER_DEGREE} from '@/utils/geo';

import type {AreaLookup} from './areaLookup';
import type {Anchor} from './buildLabelLayers';

/** The view zoom with the scale of a phone's globe at the equator. */
const GLOBE_ZOOM = 1.7;
const GLOBE_GRID_ZOOM = 2.1;

const ROW_SPACING_PT = 56;
const SAMPLE_SPACING_PT = 8;
/** Along a row, within one area. */
const ANCHOR_SPACING_PT = 150;
/** Beyond this zoom the anchors get no closer on the ground. */
const MAX_GRID_ZOOM = 5.3;
const HALF_CHARACTER_WIDTH_PT = 6;
/** A longer name is wrapped. */
const MAX_HALF_WIDTH_PT = 80;
const HALF_HEIGHT_PT = 16;
const SAMPLE_OFFSETS = cross([-1, -0.5, 0, 0.5, 1], [-1, 0, 1]);
/** The room around an anchor in multiples of its name's size, best first. */
const ROOM_RATIOS = [2, 1];
/** On the flat map, a name may overhang a narrow area. */
const OVERHANG_ROOM_RATIO = 0.55;
/** The renderer moves a name farther from its anchor the lower its `minZoom` is. */
const OVERHANG_ZOOM_ADVANCE = 0.5;
/** Spare anchors yield to the largest cities. */
const MIN_RANK = 280;

/** Consecutive samples of a row that lie in one area. Points are in Mercator coordinates. */
interface Span {
  label: LabelProperties;
  points: Point[];
}

/** Names are measured at view zoom `zoom`. */
interface FitRule {
  zoom: number;
  roomRatios: number[];
}

function listSpans(findArea: AreaLookup, y: number, stepX: number): Span[] {
  const spans: Span[] = [];
  let previousLabel: LabelProperties | undefined;
  for (const x of range(stepX / 2, 1, stepX)) {
    const label = findArea({x, y});
    if (label && label !== previousLabel) {
      spans.push({label, points: []});
    }
    if (label) {
      spans[spans.length - 1].points.push({x, y});
    }
    previousLabel = label;
  }
  return spans;
}

/** The best of `roomRatios` that `label` has around `point`, or 0. */
function measureRoomRatio(
  label: LabelProperties,
  point: Point,
  findArea: AreaLookup,
  {zoom, roomRatios}: FitRule,
): number {
  const worldSizePt = TILE_SIZE_PT * 2 ** zoom;
  const halfWidthPt = Math.min(
    MAX_HALF_WIDTH_PT,
    HALF_CHARACTER_WIDTH_PT * label.name.length,
  );
  const roomRatio = roomRatios.find(ratio =>
    SAMPLE_OFFSETS.every(
      ([offsetX, offsetY]) =>
        findArea({
          x: point.x + (ratio * offsetX * halfWidthPt) / worldSizePt,
          y: point.y + (ratio * offsetY * HALF_HEIGHT_PT) / worldSizePt,
        }) === label,
    ),
  );
  return roomRatio ?? 0;
}

/** Both ends and even steps between them, or the middle of a short list. */
function selectEvenly<T>(samples: T[]): T[] {
  const lastIndex = samples.length - 1;
  const stepCount = Math.round(
    (lastIndex * SAMPLE_SPACING_PT) / ANCHOR_SPACING_PT,
  );
  const fractions =
    stepCount > 0 ? range(stepCount + 1).map(step => step / stepCount) : [0.5];
  return fractions.flatMap(
    fraction => samples[Math.round(fraction * lastIndex)] ?? [],
  );
}

/** The outer anchors stand next to the borders, for a view that shows only the edge of the area. */
function listSpanAnchors(
  {label, points}: Span,
  findArea: AreaLookup,
  rule: FitRule,
): Anchor[] {
  const samples = points
    .map(point => ({
      point,
      roomRatio: measureRoomRatio(label, point, findArea, rule),
    }))
    .filter(({roomRatio}) => roomRatio > 0);
  const fittingSamples = samples.filter(({roomRatio}) => roomRatio >= 1);
  return selectEvenly(fittingSamples.length > 0 ? fittingSamples : samples).map(
    ({point, roomRatio}) => ({
      ...convertFromMercator(point),
      properties: {
        ...label,
        rank:
          Math.max(MIN_RANK, label.rank + 1) +
          rule.roomRatios.indexOf(roomRatio),
        minZoom: roomRatio >= 1 ? 0 : rule.zoom - OVERHANG_ZOOM_ADVANCE,
      },
    }),
  );
}

function listAnchors(
  findArea: AreaLookup,
  gridZoom: number,
  getFitRule: (lat: number) => FitRule,
): Anchor[] {
  const worldSizePt = TILE_SIZE_PT * 2 ** gridZoom;
  const stepY = ROW_SPACING_PT / worldSizePt;
  return range(stepY / 2, 1, stepY).flatMap(y => {
    const rule = getFitRule(convertFromMercator({x: 0, y}).lat);
    return listSpans(findArea, y, SAMPLE_SPACING_PT / worldSizePt).flatMap(
      span => listSpanAnchors(span, findArea, rule),
    );
  });
}

/** The anchors whose name fits its area at view zoom `zoom`. */
export function listSpareAnchors(findArea: AreaLookup, zoom: number): Anchor[] {
  if (zoom === MAX_TILE_ZOOM) {
    return [];
  }
  return listAnchors(findArea, Math.min(zoom, MAX_GRID_ZOOM), () => ({
    zoom,
    roomRatios: [...ROOM_RATIOS, OVERHANG_ROOM_RATIO],
  }));
}

/** The anchors whose name fits inside its area on a phone's globe, which does not enlarge high latitudes. */
export function listGlobeAnchors(findArea: AreaLookup): Anchor[] {
  return listAnchors(findArea, GLOBE_GRID_ZOOM, lat => ({
    zoom: GLOBE_ZOOM + Math.log2(Math.cos(lat * RADIANS_PER_DEGREE)),
    roomRatios: ROOM_RATIOS,
  }));
}
