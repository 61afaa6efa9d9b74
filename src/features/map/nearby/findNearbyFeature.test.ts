import {createBoxFeature} from '../../../../test/factories/globe';
import {
  createCity,
  createCruiseObservation,
  createPeak,
  offsetPosition,
} from '../../../../test/factories/nearbyFeatures';
import {FakeMapSource} from '../../../../test/fakes/FakeMapSource';
import {GLOBE_LAYERS, OCEAN_LAYER} from '../tileSchema';
import {findNearbyFeature} from './findNearbyFeature';
import {loadSurroundings} from './loadSurroundings';

const SEAS = {
  name: GLOBE_LAYERS.seas,
  features: [
    createBoxFeature([7, 45, 8, 47], {name: 'Inner Sea'}),
    createBoxFeature([-20, 30, 30, 90], {name: 'Outer Ocean'}),
  ],
};
const COUNTRIES = {
  name: GLOBE_LAYERS.countries,
  features: [createBoxFeature([6, 45, 10, 48], {name: 'Switzerland'})],
};
const WATER = {
  name: OCEAN_LAYER,
  features: [
    {type: 'polygon', paths: [[0, 0, 4096, 0, 4096, 4096, 0, 4096, 0, 0]]},
  ],
};
const CASTLE = {
  kind: 'landmark',
  landmarkKind: 'castle',
  name: 'Castle',
  fame: 2,
  position: offsetPosition(80, 2),
};
const VILLAGE = createCity('Village', offsetPosition(0, 1), 2000);

async function findFeature(labels, overrides = {}, extraLayers = []) {
  const observation = createCruiseObservation(overrides);
  const source = new FakeMapSource({labels, extraLayers});
  const surroundings = await loadSurroundings(
    source,
    observation.position,
    null,
  );
  return findNearbyFeature(surroundings, observation, null);
}

describe('sights', () => {
  it('prefers a famous peak to a nearer minor one', async () => {
    const labels = [
      createPeak('Minor', offsetPosition(90, 3), 3),
      createPeak('Famous', offsetPosition(90, 25)),
    ];

    expect(await findFeature(labels)).toMatchObject({name: 'Famous'});
  });

  it('prefers the nearer of two equal peaks', async () => {
    const labels = [
      createPeak('Far', offsetPosition(90, 30)),
      createPeak('Near', offsetPosition(270, 10)),
    ];

    expect(await findFeature(labels)).toMatchObject({name: 'Near'});
  });

  it('prefers a peak ahead to a nearer one behind', async () => {
    const labels = [
      createPeak('Behind', offsetPosition(150, 8)),
      createPeak('Ahead', offsetPosition(30, 15)),
    ];

    expect(await findFeature(labels)).toMatchObject({name: 'Ahead'});
  });

  it('prefers a large lake to a small city', async () => {
    const lake = {
      kind: 'lake',
      name: 'Lake',
      radiusNm: 7,
      position: offsetPosition(90, 15),
    };
    const labels = [createCity('City', offsetPosition(270, 8), 80_000), lake];

    expect(await findFeature(labels)).toMatchObject({name: 'Lake'});
  });

  it.each([
    [41_000, 'Metropolis'],
    [1500, 'Castle'],
  ])('from %d ft, selects the %s', async (heightFt, name) => {
    const labels = [
      CASTLE,
      createCity('Metropolis', offsetPosition(280, 10), 2_000_000),
    ];

    expect(await findFeature(labels, {heightFt})).toMatchObject({
      kind: 'sight',
      name,
    });
  });

  it('finds a peak 50 NM away from cruise but not from 1,500 ft', async () => {
    const labels = [createPeak('Peak', offsetPosition(45, 50))];

    expect(await findFeature(labels)).toMatchObject({name: 'Peak'});
    expect(await findFeature(labels, {heightFt: 1500})).toBeNull();
  });

  it('finds a peak across the antimeridian', async () => {
    const labels = [createPeak('Peak', {lat: -17, lon: -179.8})];

    expect(
      await findFeature(labels, {position: {lat: -17, lon: 179.9}}),
    ).toMatchObject({name: 'Peak'});
  });

  it('ignores a country label', async () => {
    const labels = [
      {kind: 'country', name: 'Country', position: offsetPosition(0, 2)},
    ];

    expect(await findFeature(labels)).toBeNull();
  });
});

describe('without a sight', () => {
  it.each([
    [41_000, 'Town'],
    [1500, 'Village'],
  ])('from %d ft, selects the %s', async (heightFt, name) => {
    const labels = [
      VILLAGE,
      createCity('Town', offsetPosition(90, 10), 18_000),
    ];

    expect(await findFeature(labels, {heightFt})).toMatchObject({
      kind: 'town',
      name,
    });
  });

  it('names the smallest sea below the aircraft', async () => {
    expect(await findFeature([VILLAGE], {}, [SEAS, WATER])).toMatchObject({
      kind: 'sea',
      name: 'Inner Sea',
    });
  });

  it('names no sea over land that its coarse outline covers', async () => {
    expect(await findFeature([VILLAGE], {}, [SEAS])).toMatchObject({
      name: 'Village',
    });
  });

  it('names the country when no town is near', async () => {
    expect(await findFeature([], {}, [COUNTRIES])).toMatchObject({
      kind: 'country',
      name: 'Switzerland',
    });
  });

  it('names the country on a coast that its outline cuts off', async () => {
    const position = {lat: 44.9, lon: 8};

    expect(await findFeature([], {position}, [COUNTRIES])).toMatchObject({
      kind: 'country',
    });
  });

  it('prefers a town to the country', async () => {
    expect(await findFeature([VILLAGE], {}, [COUNTRIES])).toMatchObject({
      name: 'Village',
    });
  });

  it('names the ocean near the pole, where there are no tiles', async () => {
    expect(
      await findFeature([], {position: {lat: 88, lon: 0}}, [SEAS]),
    ).toMatchObject({name: 'Outer Ocean'});
  });
});

describe('on the ground', () => {
  it('names the town instead of a sight', async () => {
    expect(await findFeature([CASTLE, VILLAGE], {heightFt: 0})).toMatchObject({
      kind: 'town',
      name: 'Village',
    });
  });

  it('names the town instead of the sea', async () => {
    expect(
      await findFeature([VILLAGE], {heightFt: 0}, [SEAS, WATER]),
    ).toMatchObject({name: 'Village'});
  });

  it('names no country', async () => {
    expect(await findFeature([], {heightFt: 0}, [COUNTRIES])).toBeNull();
  });

  it('prefers the airport’s own city to a larger neighbour', async () => {
    const labels = [
      createCity('Neighbour', offsetPosition(0, 5), 900_000),
      createCity('Home', offsetPosition(180, 9), 300_000),
    ];

    expect(
      await findFeature(labels, {heightFt: 0, airportCity: 'Home'}),
    ).toMatchObject({name: 'Home'});
  });
});
