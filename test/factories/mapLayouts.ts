import {getCenter} from '@/features/map/geometry';
import {createLocalProjection} from '@/features/map/viewport/closeViewport';

export const TABLET_LAYOUT = {
  size: {width: 1194, height: 834},
  insets: {top: 80, right: 0, bottom: 172, left: 0},
  pixelRatio: 2,
};

export const PHONE_LAYOUT = {
  size: {width: 390, height: 844},
  insets: {top: 100, right: 0, bottom: 246, left: 0},
  pixelRatio: 3,
};

export const TABLET_SCREEN = {x: 0, y: 0, ...TABLET_LAYOUT.size};

/** Puts `center` in the middle of `TABLET_SCREEN`. */
export function createScreenProjection(center, pointsPerNm) {
  return createLocalProjection({
    center,
    centerPoint: getCenter(TABLET_SCREEN),
    pointsPerNm,
    pixelRatio: TABLET_LAYOUT.pixelRatio,
  });
}
