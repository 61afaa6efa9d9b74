import {sampleGreatCircle} from '@/utils/geo';

import {TABLET_LAYOUT} from '../../../../test/factories/mapLayouts';
import {containsRect} from '../geometry';
import {getCloseView, updateCloseFit} from './closeViewport';
import {measurePointsPerNm} from './projection';

const SINGAPORE = {lat: 1.35, lon: 103.99};
const NEWARK = {lat: 40.69, lon: -74.17};

function listFits(positions) {
  let fit = null;
  return positions.map(position => {
    fit = updateCloseFit(fit, {position, trail: []}, TABLET_LAYOUT);
    return fit;
  });
}

function coversView({projection, area}, position) {
  return containsRect(
    area,
    getCloseView(projection.project(position), TABLET_LAYOUT),
  );
}

it('shows a radius of about 20 NM from the equator over the pole', () => {
  const radiiNm = listFits(sampleGreatCircle(SINGAPORE, NEWARK, 10)).map(
    ({viewport, position}) =>
      TABLET_LAYOUT.size.height /
      2 /
      measurePointsPerNm(viewport.projection, position),
  );

  expect(radiiNm.filter(radiusNm => radiusNm < 16 || radiusNm > 25)).toEqual(
    [],
  );
});

it('changes the viewport on under 3% of the fixes at 480 kt', () => {
  const fits = listFits(
    sampleGreatCircle({lat: 48, lon: 4}, {lat: 45, lon: 9}, 480 / 3600),
  );

  expect(
    new Set(fits.map(fit => fit.viewport)).size / fits.length,
  ).toBeLessThan(0.03);
});

it('covers the next fix in advance at 20 NM a fix, across the antimeridian', () => {
  const [, ...fits] = listFits(
    sampleGreatCircle({lat: -17, lon: 175}, {lat: -14, lon: -172}, 20),
  );

  const lateFits = fits
    .slice(1)
    .filter(({position}, index) => !coversView(fits[index].viewport, position));

  expect(lateFits).toEqual([]);
});
