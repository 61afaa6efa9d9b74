import {sampleGreatCircle} from '@/utils/geo';

import {
  getPosition,
  layOutOverlay,
  OVERLAY_INPUT,
} from '../../../test/factories/overlays';

describe('the dotted course', () => {
  it('keeps its dot positions as the aircraft flies along it', () => {
    const [, position] = sampleGreatCircle(
      OVERLAY_INPUT.origin,
      OVERLAY_INPUT.destination,
      3,
    );

    const {courseDots} = layOutOverlay({position});

    expect(courseDots).not.toHaveLength(0);
    expect(courseDots).toEqual(
      layOutOverlay().courseDots.slice(-courseDots.length),
    );
  });

  it('is absent from a past flight that arrived', () => {
    const trail = [OVERLAY_INPUT.origin, OVERLAY_INPUT.destination];

    expect(layOutOverlay({trail}).courseDots).toEqual([]);
  });

  it('continues the trail of a past flight that ended early', () => {
    const position = getPosition(500, 300);

    expect(
      layOutOverlay({trail: [OVERLAY_INPUT.origin, position]}).courseDots,
    ).toEqual(layOutOverlay({position}).courseDots);
  });
});

describe('the trail', () => {
  const getPathData = trail =>
    layOutOverlay({trail})
      .trailTiles.map(tile => tile.shapes[0].data)
      .join('');

  it('starts at the origin when take-off was recorded just past it', () => {
    const trail = [getPosition(320, 160), getPosition(500, 300)];

    expect(getPathData(trail)).toContain('M300.0 150.0L320.0 160.0');
  });

  it('is not joined to the origin when the first fix came en route', () => {
    const trail = [getPosition(500, 300), getPosition(600, 400)];

    expect(getPathData(trail)).not.toContain('300.0 150.0');
  });
});
