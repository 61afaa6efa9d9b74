import {TABLET_LAYOUT} from '../../../../test/factories/mapLayouts';
import {createCenteredRect} from '../geometry';
import {calculateCoverScale, updateCloseCamera} from './closeCamera';
import {updateCloseFit} from './closeViewport';

const createSnapshot = lon => ({position: {lat: 46, lon}, trail: []});
const START = createSnapshot(7);
const FIT = updateCloseFit(null, START, TABLET_LAYOUT);
const CAMERA = updateCloseCamera(null, FIT.viewport, START, TABLET_LAYOUT);

it('animates a move within the loaded tiles', () => {
  const next = createSnapshot(7.01);

  expect(
    updateCloseCamera(CAMERA, FIT.viewport, next, TABLET_LAYOUT),
  ).toMatchObject({from: START, to: next, jumpCount: CAMERA.jumpCount});
});

it('ignores GPS noise while parked', () => {
  const camera = updateCloseCamera(
    CAMERA,
    FIT.viewport,
    createSnapshot(7.0002),
    TABLET_LAYOUT,
  );

  expect(camera.to).toBe(CAMERA.to);
});

it('keeps the camera until the tiles of a distant position are loaded', () => {
  expect(
    updateCloseCamera(CAMERA, FIT.viewport, createSnapshot(12), TABLET_LAYOUT),
  ).toBe(CAMERA);
});

it('jumps to a distant position once its tiles are loaded', () => {
  const distant = createSnapshot(12);
  const {viewport} = updateCloseFit(FIT, distant, TABLET_LAYOUT);

  expect(
    updateCloseCamera(CAMERA, viewport, distant, TABLET_LAYOUT),
  ).toMatchObject({
    from: distant,
    to: distant,
    jumpCount: CAMERA.jumpCount + 1,
  });
});

it('does not enlarge tiles that fill the screen', () => {
  expect(calculateCoverScale(CAMERA, TABLET_LAYOUT)).toBe(1);
});

it('enlarges tiles that are half as wide as the screen by 2', () => {
  const area = createCenteredRect(
    CAMERA.to.point,
    TABLET_LAYOUT.size.width / 2,
    2000,
  );
  const camera = {...CAMERA, viewport: {...FIT.viewport, area}};

  expect(calculateCoverScale(camera, TABLET_LAYOUT)).toBeCloseTo(2);
});
