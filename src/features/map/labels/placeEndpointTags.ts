import {cross, least} from 'd3-array';

import {calculateDistanceNm} from '@/utils/geo';

import {createCenteredRect, intersectsRect, type Rect} from '../geometry';
import {
  listCandidateTags,
  type EndpointTag,
  type TagOptions,
} from './listCandidateTags';
import {
  calculateCost,
  HIDDEN_COST,
  isCrossedByRoute,
  type PlacementArea,
} from './placementArea';

/** Added to `calculateCost`, in which standing near the route costs 1. */
const COSTS = {
  compactFormat: 2,
  coveredKeyLabel: 5,
  coveredRoute: 10,
  underAircraft: 100,
  brokenWord: 200,
  overlappingTags: 3 * HIDDEN_COST,
};
/** The centre of an endpoint's marker, which no tag covers. */
const MARKER_CORE_SIZE_PT = 12;

interface TagArea extends PlacementArea {
  keyLabelRects: readonly Rect[];
  aircraftBox: Rect | null;
}

interface Candidate {
  tag: EndpointTag;
  cost: number;
}

function calculateTagCost(
  {box, bounds, isCompact, hasBrokenWord}: EndpointTag,
  area: TagArea,
): number {
  const {keyLabelRects, aircraftBox} = area;
  const coveredRects = keyLabelRects.filter(rect =>
    intersectsRect(rect, bounds),
  );
  return (
    calculateCost(box, area) +
    coveredRects.length * COSTS.coveredKeyLabel +
    (isCompact ? COSTS.compactFormat : 0) +
    (hasBrokenWord ? COSTS.brokenWord : 0) +
    (isCrossedByRoute(box, area) ? COSTS.coveredRoute : 0) +
    (aircraftBox && intersectsRect(aircraftBox, box) ? COSTS.underAircraft : 0)
  );
}

function calculatePairCost([first, second]: [Candidate, Candidate]): number {
  const isOverlapping = intersectsRect(first.tag.bounds, second.tag.box);
  return first.cost + second.cost + (isOverlapping ? COSTS.overlappingTags : 0);
}

/**
 * Chooses both tags together, so that the first cannot take the only room for
 * the second. A tag in `previousTags` moves only to a better side.
 */
export function placeEndpointTags(
  options: TagOptions,
  area: TagArea,
  previousTags: readonly EndpointTag[],
): EndpointTag[] {
  const isReturning =
    calculateDistanceNm(options.origin, options.destination) === 0;
  const roles: EndpointTag['role'][] = isReturning
    ? ['destination']
    : ['destination', 'origin'];
  const endpoints = roles.flatMap(role => {
    const point = options.projection.project(options[role]);
    return point ? {role, point} : [];
  });
  const markers = endpoints.map(({point}) =>
    createCenteredRect(point, MARKER_CORE_SIZE_PT),
  );
  const areaWithMarkers = {...area, panels: [...area.panels, ...markers]};
  const candidateLists = endpoints.map(({role, point}) =>
    [
      ...previousTags.filter(tag => tag.role === role),
      ...listCandidateTags(role, point, options, area.view),
    ].map(tag => ({tag, cost: calculateTagCost(tag, areaWithMarkers)})),
  );

  // The far side of the globe can hide an endpoint.
  const selection =
    candidateLists.length < 2
      ? candidateLists.flatMap(list => least(list, ({cost}) => cost) ?? [])
      : least(cross(candidateLists[0], candidateLists[1]), calculatePairCost);
  return selection?.map(({tag}) => tag) ?? [];
}
