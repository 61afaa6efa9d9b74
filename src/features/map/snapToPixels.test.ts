import {snapTileToPixels} from './snapToPixels';

const PIXEL_RATIO = 2.625;
const UNITS_PER_POINT = 8;
const TILE = {
  bounds: {x: 101, y: -3, width: 282, height: 282},
  viewBox: {x: 808, y: -24, width: 2256, height: 2256},
};

it('puts every edge of a tile on a physical pixel', () => {
  const {bounds} = snapTileToPixels(TILE, PIXEL_RATIO);

  expect(Object.values(bounds).map(lengthPt => lengthPt * PIXEL_RATIO)).toEqual(
    [265, -8, 740, 740].map(lengthPx => expect.closeTo(lengthPx)),
  );
});

it('does not move or scale the drawing', () => {
  const {bounds, viewBox} = snapTileToPixels(TILE, PIXEL_RATIO);

  expect(Object.values(viewBox)).toEqual(
    Object.values(bounds).map(lengthPt =>
      expect.closeTo(lengthPt * UNITS_PER_POINT),
    ),
  );
});
