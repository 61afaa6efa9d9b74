import {match} from 'ts-pattern';

import {i18n} from '@/i18n';
import type {Position} from '@/models/Position';
import type {Units} from '@/models/Units';
import {formatNumber, joinQuantity} from '@/utils/formatQuantity';
import {convertDistance} from '@/utils/units';

import {locateSight} from './locateSight';
import type {NearbyFeature} from './NearbyFeature';
import type {Observation} from './createObservation';

/** English says "the North Sea" and "the Bay of Biscay", but "Hudson Bay" and "Long Island Sound". */
const SEA_WITH_ARTICLE =
  /\b(Sea|Ocean|Gulf|Straits?|Channel|Passage|Bight|Reef|River|Bay of)\b|^(Bosporus|Dardanelles|Kattegat|Skagerrak|Øresund|Río)/;
const COUNTRY_WITH_ARTICLE =
  /\b(United|Republic|Netherlands|Philippines|Lands|Glacier|Ice Field)\b|^\w+ Islands$/;

interface NearbyFeatureText {
  title: string;
  /** The distance and side of a sight. */
  detail: string | null;
}

function describeLocation(
  target: Position,
  observation: Observation,
  unit: Units['distanceUnit'],
): string {
  const {distanceNm, side} = locateSight(target, observation);
  const distance = convertDistance(distanceNm, unit);
  // Whole numbers keep the text from changing with every fix.
  return i18n.t(`map.nearby.side.${side ?? 'unknown'}`, {
    distance: joinQuantity({
      value: formatNumber(distance, distance < 1 ? 1 : 0),
      unit: i18n.t(`units.symbol.${unit}`),
    }),
  });
}

function describeArea(name: string, hasArticle: boolean): NearbyFeatureText {
  return {
    title: hasArticle
      ? i18n.t('map.nearby.areaWithArticle', {name})
      : i18n.t('map.nearby.area', {name}),
    detail: null,
  };
}

export function describeNearbyFeature(
  feature: NearbyFeature,
  observation: Observation,
  unit: Units['distanceUnit'],
): NearbyFeatureText {
  return match(feature)
    .with({kind: 'sight'}, ({name, label}) => ({
      title: name,
      detail: describeLocation(label.position, observation, unit),
    }))
    .with({kind: 'town'}, ({name}) => ({
      title: i18n.t('map.nearby.town', {name}),
      detail: null,
    }))
    .with({kind: 'sea'}, ({name}) =>
      describeArea(name, SEA_WITH_ARTICLE.test(name)),
    )
    .with({kind: 'country'}, ({name}) =>
      describeArea(name, COUNTRY_WITH_ARTICLE.test(name)),
    )
    .exhaustive();
}
