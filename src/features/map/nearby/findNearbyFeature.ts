import {greatest} from 'd3-array';

import {calculateDistanceNm} from '@/utils/geo';

import type {MapLabel} from '../labels/MapLabel';
import {findAreaName, isKnownLand} from './areas';
import type {Surroundings} from './loadSurroundings';
import {getHeightNm} from './locateSight';
import type {NearbyFeature} from './NearbyFeature';
import type {Observation} from './createObservation';
import {scoreSight} from './scoreSight';

/** A sight that scores less is not worth a look out of the window. */
const MIN_SIGHT_SCORE = 0.8;
/** Another sight must beat the current one by this factor, so that near equals do not alternate. */
const CURRENT_SIGHT_WEIGHT = 1.3;
const MAX_TOWN_DISTANCE_NM = 35;
/** Keeps a village from winning just because the aircraft is on its centre. */
const TOWN_DISTANCE_OFFSET_NM = 0.5;
/** The coarse outline of a country cuts off up to this much of its coast. */
const COUNTRY_TOLERANCE_DEG = 0.2;
// prettier-ignore
const COUNTRY_SEARCH_STEPS = [[0, 0], [1, 0], [-1, 0], [0, 1], [0, -1]];

function findSight(
  labels: readonly MapLabel[],
  observation: Observation,
  current: NearbyFeature | null,
): NearbyFeature | null {
  const currentName = current?.kind === 'sight' ? current.name : null;
  const scoredLabels = labels.map(label => {
    const weight = label.name === currentName ? CURRENT_SIGHT_WEIGHT : 1;
    return {label, score: weight * scoreSight(label, observation)};
  });
  const best = greatest(scoredLabels, ({score}) => score);
  return best && best.score >= MIN_SIGHT_SCORE
    ? {kind: 'sight', name: best.label.name, label: best.label}
    : null;
}

/** The airport's own city, else the town that looks largest: a village at low level, a city at cruise. */
function findTown(
  labels: readonly MapLabel[],
  observation: Observation,
): NearbyFeature | null {
  const offsetNm = TOWN_DISTANCE_OFFSET_NM + getHeightNm(observation);
  const towns = labels
    .filter(label => label.kind === 'city')
    .map(label => ({
      label,
      distanceNm: calculateDistanceNm(observation.position, label.position),
    }))
    .filter(town => town.distanceNm <= MAX_TOWN_DISTANCE_NM);
  const best =
    towns.find(town => town.label.name === observation.airportCity) ??
    greatest(
      towns,
      ({label, distanceNm}) =>
        Math.sqrt(label.population) / (distanceNm + offsetNm),
    );
  return best ? {kind: 'town', name: best.label.name, label: best.label} : null;
}

function findSea(
  {detailTiles, seas}: Surroundings,
  {position, heightFt}: Observation,
): NearbyFeature | null {
  // `seas` are coarse, so the coastline decides. It omits some runways on reclaimed land.
  const isOverWater = heightFt > 0 && !isKnownLand(detailTiles, position);
  const name = isOverWater ? findAreaName(seas, position) : null;
  return name ? {kind: 'sea', name, label: null} : null;
}

function findCountry(
  {countries}: Surroundings,
  {position, heightFt}: Observation,
): NearbyFeature | null {
  if (heightFt === 0) {
    return null;
  }
  for (const [latStep, lonStep] of COUNTRY_SEARCH_STEPS) {
    const name = findAreaName(countries, {
      lat: position.lat + latStep * COUNTRY_TOLERANCE_DEG,
      lon: position.lon + lonStep * COUNTRY_TOLERANCE_DEG,
    });
    if (name) {
      return {kind: 'country', name, label: null};
    }
  }
  return null;
}

/** The best sight in view, else the sea below, else a nearby town, else the country below. */
export function findNearbyFeature(
  surroundings: Surroundings,
  observation: Observation,
  current: NearbyFeature | null,
): NearbyFeature | null {
  return (
    findSight(surroundings.labels, observation, current) ??
    findSea(surroundings, observation) ??
    findTown(surroundings.labels, observation) ??
    findCountry(surroundings, observation)
  );
}
