import {clamp} from '@/utils/clamp';

import type {MapEndpoint} from '../flightMapProps';
import {
  createCenteredRect,
  expandRect,
  intersectsRect,
  type Point,
  type Rect,
} from '../geometry';
import type {Projection} from '../viewport/projection';
import {measureTextWidth} from './measureText';
import {selectLeastCovered, type PlacementArea} from './placementArea';

const FONT_SIZE_PT = 19;
const HEIGHT_EM = 1.9;
const PADDING_EM = 0.7;
const MAX_NAME_WIDTH_EM = 14;
export const IDENT_SIZE_EM = 0.85;
export const IDENT_GAP_EM = 0.35;
/** From this scale an airport lies visibly apart from its city, so the tag adds the ident. */
const MIN_IDENT_POINTS_PER_NM = 6;
/** The least distance between a tag and a label or the other tag. */
const TAG_MARGIN_PT = 6;
/** Unit steps from the endpoint to its tag, best first. */
// prettier-ignore
const DIRECTIONS = [[0, -1], [0, 1], [1, 0], [-1, 0], [1, -1], [-1, -1], [1, 1], [-1, 1]];

/** Lengths are on the projection's plane. */
export interface EndpointTag {
  role: 'origin' | 'destination';
  name: string;
  /** With an ident the tag names the airport. Without, it stands for the city too. */
  ident: string | null;
  fontSize: number;
  point: Point;
  /** Where the line from `point` meets `box`. */
  leaderEnd: Point;
  box: Rect;
  /** `box` with its margin. */
  bounds: Rect;
}

interface TagOptions {
  origin: MapEndpoint;
  destination: MapEndpoint;
  projection: Projection;
  /** Tags stand clear of an aircraft that is parked on the endpoint. */
  aircraftSizePt: number;
  scale: number;
}

function measureTagWidth(name: string, ident: string | null, fontSize: number) {
  const nameWidth = Math.min(
    measureTextWidth(name, fontSize),
    MAX_NAME_WIDTH_EM * fontSize,
  );
  const identWidth = ident
    ? IDENT_GAP_EM * fontSize +
      measureTextWidth(ident, IDENT_SIZE_EM * fontSize)
    : 0;
  return Math.round(nameWidth + identWidth + 2 * PADDING_EM * fontSize);
}

function listTagPlacements(
  role: EndpointTag['role'],
  point: Point,
  options: TagOptions,
): EndpointTag[] {
  const {name, ident: airportIdent = null} = options[role];
  const ident =
    options.projection.pointsPerNm >= MIN_IDENT_POINTS_PER_NM
      ? airportIdent
      : null;
  const fontSize = Math.round(FONT_SIZE_PT * options.scale);
  const width = measureTagWidth(name, ident, fontSize);
  const height = Math.round(HEIGHT_EM * fontSize);

  return DIRECTIONS.map(([stepX, stepY]) => {
    const stepPt = options.aircraftSizePt / 2 / Math.hypot(stepX, stepY);
    const leaderEnd = {
      x: point.x + stepX * stepPt,
      y: point.y + stepY * stepPt,
    };
    // A diagonal leader meets the straight edge, beside the rounded corner.
    const offsetX = stepY === 0 ? width / 2 : (width - height) / 2;
    const box = createCenteredRect(
      {x: leaderEnd.x + stepX * offsetX, y: leaderEnd.y + (stepY * height) / 2},
      width,
      height,
    );
    const bounds = expandRect(box, TAG_MARGIN_PT);
    return {role, name, ident, fontSize, point, leaderEnd, box, bounds};
  });
}

/** Slides a tag above or below its endpoint into `view`, as far as its leader still meets it. */
function slideIntoView(tag: EndpointTag, view: Rect): EndpointTag {
  const {x, width, height} = tag.box;
  const maxShift = (width - height) / 2;
  const visibleX = clamp(x, view.x, view.x + view.width - width);
  const box = {...tag.box, x: clamp(visibleX, x - maxShift, x + maxShift)};
  return {...tag, box, bounds: expandRect(box, TAG_MARGIN_PT)};
}

/**
 * Puts each tag on the side of its endpoint that is clear of the panels, the
 * route and the other endpoint. A tag in `previousTags` moves only to a better side.
 */
export function placeEndpointTags(
  options: TagOptions,
  area: PlacementArea,
  previousTags: readonly EndpointTag[],
): EndpointTag[] {
  const endpoints = (['destination', 'origin'] as const).flatMap(role => {
    const point = options.projection.project(options[role]);
    return point ? {role, point} : [];
  });
  const markers = endpoints.map(({point}) =>
    createCenteredRect(point, 2 * TAG_MARGIN_PT),
  );

  const tags: EndpointTag[] = [];
  for (const {role, point} of endpoints) {
    const sides = listTagPlacements(role, point, options);
    const [above, below] = sides;
    const placements = [
      ...previousTags.filter(tag => tag.role === role),
      ...sides,
      ...[above, below].map(tag => slideIntoView(tag, area.view)),
    ].filter(({box}) => !tags.some(tag => intersectsRect(tag.bounds, box)));
    const panels = [...area.panels, ...markers];
    tags.push(
      selectLeastCovered(placements, tag => tag.box, {...area, panels}),
    );
  }
  return tags;
}
