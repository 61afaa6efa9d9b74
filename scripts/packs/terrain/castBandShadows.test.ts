import {castBandShadows} from './castBandShadows';

const EXPECTED_SHADOW = [100, 0, 105, 105, 0, 100, 100, 100, 100, 0];

test('a band casts one tapering shadow to the south-east', () => {
  expect(castBandShadows([[0, 0, 100, 0, 100, 100, 0, 100, 0, 0]], 5)).toEqual([
    EXPECTED_SHADOW,
  ]);
});

test('the shadow is unbroken when the ring starts inside it', () => {
  expect(
    castBandShadows([[100, 100, 0, 100, 0, 0, 100, 0, 100, 100]], 5),
  ).toEqual([EXPECTED_SHADOW]);
});
