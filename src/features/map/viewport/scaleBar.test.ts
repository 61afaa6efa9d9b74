import {TABLET_LAYOUT} from '../../../../test/factories/mapLayouts';
import {layOutScaleBar} from './scaleBar';

const CONTENT = {pointsPerNm: 20, unit: 'nm', isOutsideRegion: false};

it.each([
  ['nm', '5 NM', 100],
  ['sm', '5 SM', 87],
  ['km', '10 km', 108],
])('measures a round distance in %s', (unit, caption, lengthPt) => {
  expect(layOutScaleBar({...CONTENT, unit}, TABLET_LAYOUT, 1)).toMatchObject({
    caption,
    lengthPt,
  });
});

it('explains the lack of detail outside the installed region', () => {
  const content = {...CONTENT, isOutsideRegion: true};

  expect(layOutScaleBar(content, TABLET_LAYOUT, 1).caption).toBe(
    '5 NM · No detailed map',
  );
});
