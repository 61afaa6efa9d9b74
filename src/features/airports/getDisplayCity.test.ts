import {CUSTOM_AIRFIELD, FARNBOROUGH} from '../../../test/factories/airports';
import {getDisplayCity} from './getDisplayCity';

it('prefers the city of the picture', () => {
  expect(getDisplayCity(FARNBOROUGH)).toBe('London');
});

it('uses the city of an airport without a picture', () => {
  expect(getDisplayCity(CUSTOM_AIRFIELD)).toBe('Neuenkirch');
});

it('uses the name of an airport without a city', () => {
  expect(getDisplayCity({...CUSTOM_AIRFIELD, city: ''})).toBe('Meadow Strip');
});
