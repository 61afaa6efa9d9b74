import {REGION_COVERAGE} from '@/constants/regions';

import {FARNBOROUGH, ROME_CIAMPINO} from '../../../test/factories/airports';
import {getRouteCoverage} from './getRouteCoverage';

it('is inside for a route within the region', () => {
  expect(
    getRouteCoverage(FARNBOROUGH, ROME_CIAMPINO, REGION_COVERAGE.europe),
  ).toBe('inside');
});

it('is outside for a route in another region', () => {
  expect(
    getRouteCoverage(FARNBOROUGH, ROME_CIAMPINO, REGION_COVERAGE.asia),
  ).toBe('outside');
});

it('is partial when the great circle leaves a region that holds both ends', () => {
  expect(
    getRouteCoverage(
      {lat: 60, lon: 30},
      {lat: 53, lon: 158},
      REGION_COVERAGE.asia,
    ),
  ).toBe('partial');
});
