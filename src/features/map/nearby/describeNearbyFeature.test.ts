import {
  createCruiseObservation,
  createPeak,
  offsetPosition,
} from '../../../../test/factories/nearbyFeatures';
import {describeNearbyFeature} from './describeNearbyFeature';

const OBSERVATION = createCruiseObservation({heightFt: 1500});

function createSight(distanceNm) {
  const label = createPeak('Matterhorn', offsetPosition(270, distanceNm));
  return {kind: 'sight', name: label.name, label};
}

it.each([
  [5, 'nm', '5 NM on your left'],
  [5, 'sm', '6 SM on your left'],
  [5, 'km', '9 km on your left'],
  [0.6, 'nm', '0.6 NM on your left'],
])('describes %d NM in %s as "%s"', (distanceNm, unit, detail) => {
  expect(
    describeNearbyFeature(createSight(distanceNm), OBSERVATION, unit),
  ).toEqual({title: 'Matterhorn', detail});
});

it('gives the distance alone when the track is unknown', () => {
  const observation = {...OBSERVATION, trackDeg: null};

  expect(describeNearbyFeature(createSight(5), observation, 'nm').detail).toBe(
    '5 NM away',
  );
});

it.each([
  ['town', 'L’Aquila', 'Near L’Aquila'],
  ['sea', 'North Sea', 'Over the North Sea'],
  ['sea', 'Bay of Biscay', 'Over the Bay of Biscay'],
  ['sea', 'Skagerrak', 'Over the Skagerrak'],
  ['sea', 'Hudson Bay', 'Over Hudson Bay'],
  ['country', 'Algeria', 'Over Algeria'],
  ['country', 'United States', 'Over the United States'],
  ['country', 'Solomon Islands', 'Over the Solomon Islands'],
  ['country', 'Siachen Glacier', 'Over the Siachen Glacier'],
])('describes the %s %s as "%s"', (kind, name, title) => {
  expect(describeNearbyFeature({kind, name}, OBSERVATION, 'nm')).toEqual({
    title,
    detail: null,
  });
});
