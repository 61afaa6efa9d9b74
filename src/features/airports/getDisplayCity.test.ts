import {CUSTOM_AIRFIELD, FARNBOROUGH} from '../../../test/factories/airports';
import {getDisplayCity, getRouteNames} from './getDisplayCity';

it('prefers the city of the picture', () => {
  expect(getDisplayCity(FARNBOROUGH)).toBe('London');
});

it('uses the city of an airport without a picture', () => {
  expect(getDisplayCity(CUSTOM_AIRFIELD)).toBe('Neuenkirch');
});

it('uses the name of an airport without a city', () => {
  expect(getDisplayCity({...CUSTOM_AIRFIELD, city: ''})).toBe('Meadow Strip');
});

it('names a route by its two cities', () => {
  expect(
    getRouteNames({origin: FARNBOROUGH, destination: CUSTOM_AIRFIELD}),
  ).toEqual({origin: 'London', destination: 'Neuenkirch'});
});

it('names a route within one city by its two airports', () => {
  const helipad = {...CUSTOM_AIRFIELD, name: 'Chelsea Roof', city: 'London'};
  expect(getRouteNames({origin: helipad, destination: FARNBOROUGH})).toEqual({
    origin: 'Chelsea Roof',
    destination: 'Farnborough',
  });
});
