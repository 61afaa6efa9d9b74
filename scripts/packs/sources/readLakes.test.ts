import {geoContains} from 'd3-geo';

import {readLakes} from './readLakes';

const lakes = readLakes();

it.each([
  ['the Venetian Lagoon', [12.3, 45.38]],
  ['Sydney Harbour', [151.255, -33.85]],
])('has one outline of %s', (_name, position) => {
  expect(lakes.filter(lake => geoContains(lake, position))).toHaveLength(1);
});
