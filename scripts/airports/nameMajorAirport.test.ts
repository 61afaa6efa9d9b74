import {nameMajorAirport} from './nameMajorAirport';

const BRUSSELS_AIRPORT = {lat: 50.9, lon: 4.48};

it('replaces a village with the city in the name', () => {
  expect(
    nameMajorAirport({name: 'Brussels', city: 'Zaventem'}, BRUSSELS_AIRPORT)
      .city,
  ).toBe('Brussels');
});

it('ignores a distant city in the name', () => {
  expect(
    nameMajorAirport({name: 'Washington', city: 'Zaventem'}, BRUSSELS_AIRPORT)
      .city,
  ).toBe('Zaventem');
});

it('puts the city before a name that lacks it', () => {
  expect(
    nameMajorAirport(
      {name: 'Mohammed V', city: 'Casablanca'},
      {lat: 33.37, lon: -7.59},
    ).name,
  ).toBe('Casablanca Mohammed V');
});

it('replaces the overlong name of a large airport with the city', () => {
  expect(
    nameMajorAirport(
      {name: 'Verona Villafranca Valerio Catullo', city: 'Caselle'},
      {lat: 45.4, lon: 10.89, type: 'large_airport'},
    ).name,
  ).toBe('Verona');
});

it('keeps the name of a secondary airport distinct from its city', () => {
  expect(
    nameMajorAirport(
      {name: 'Rocky Mountain Metropolitan', city: 'Denver'},
      {lat: 39.91, lon: -105.12, type: 'medium_airport'},
    ).name,
  ).toBe('Rocky Mountain Metropolitan');
});
