import {extent, min} from 'd3-array';

import {createAreaLookup} from './areaLookup';
import {listSpareAnchors} from './spareAnchors';

const MAIN_RANK = 400;
// prettier-ignore
const SQUARE = {
  label: {kind: 'country', name: 'Chad', rank: MAIN_RANK},
  geometry: {type: 'Polygon', coordinates: [[[10, 0], [30, 0], [30, 20], [10, 20], [10, 0]]]},
};
const findArea = createAreaLookup([SQUARE]);

it('spreads the anchors to just inside the borders', () => {
  const [west, east] = extent(listSpareAnchors(findArea, 5), ({lon}) => lon);

  expect([Math.floor(west), Math.ceil(east)]).toEqual([10, 30]);
});

it('ranks every spare anchor after the main one', () => {
  const anchors = listSpareAnchors(findArea, 5);

  expect(min(anchors, ({properties}) => properties.rank)).toBeGreaterThan(
    MAIN_RANK,
  );
});

it('has no anchor at a zoom where the name does not fit', () => {
  expect(listSpareAnchors(findArea, 0)).toEqual([]);
});

it('centres an anchor on an area that is narrower than its name', () => {
  const findNarrowArea = createAreaLookup([
    {...SQUARE, label: {...SQUARE.label, name: 'Turkmenistan'}},
  ]);

  const [{lon}] = listSpareAnchors(findNarrowArea, 2);

  expect(Math.abs(lon - 20)).toBeLessThan(1.5);
});
