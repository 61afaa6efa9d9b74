import {containsPoint, getCenter, type Rect} from '@/features/map/geometry';

import {convertGeometry} from '../geometry/convertGeometry';
import {calculateBounds} from '../geometry/path';
import {readExtract, type ExtractFeature} from './dataFiles';

function calculateBoundsDeg({geometry}: ExtractFeature): Rect {
  const [outline] = convertGeometry(geometry, ({lat, lon}) => ({
    x: lon,
    y: lat,
  }));
  const {minX, minY, maxX, maxY} = calculateBounds(outline);
  return {x: minX, y: minY, width: maxX - minX, height: maxY - minY};
}

/** The coastline omits some lagoons. They replace the crude outlines that the lakes have for them. */
export function readLakes(): ExtractFeature[] {
  const lagoons = readExtract('lagoons');
  const lagoonBounds = lagoons.map(calculateBoundsDeg);
  const lakes = readExtract('lakes').filter(lake => {
    const center = getCenter(calculateBoundsDeg(lake));
    return !lagoonBounds.some(bounds => containsPoint(bounds, center));
  });
  return [...lakes, ...lagoons];
}
