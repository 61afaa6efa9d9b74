import {TABLET_LAYOUT} from '../../../../test/factories/mapLayouts';
import {layOutScaleBar} from './scaleBar';

test.each([
  ['nm', 5, 100],
  ['sm', 5, 87],
  ['km', 10, 108],
])('measures a round distance in %s', (unit, distance, lengthPt) => {
  expect(layOutScaleBar(20, unit, TABLET_LAYOUT, 1)).toMatchObject({
    distance,
    lengthPt,
  });
});
