import {sampleGreatCircle} from '@/utils/geo';

import {
  getPosition,
  layOutOverlay,
  OVERLAY_INPUT,
} from '../../../test/factories/overlays';

describe('the dotted course', () => {
  test('keeps its dot positions as the aircraft flies along it', () => {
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

  test('is absent from a past flight', () => {
    expect(
      layOutOverlay({trail: [OVERLAY_INPUT.origin, getPosition(500, 300)]})
        .courseDots,
    ).toEqual([]);
  });
});
