import {
  createTown,
  layOutOverlay,
  listLabelLines,
} from '../../../../test/factories/overlays';
import {createCenteredRect, intersectsRect} from '../geometry';

describe('the nearby feature', () => {
  const createFeature = label => ({kind: 'town', name: label.name, label});
  const listHighlights = overlay =>
    overlay.annotations.labels.filter(placed => placed.label.isHighlighted);

  it('replaces the label at its position', () => {
    const previous = layOutOverlay();
    const [{label, point}] = previous.annotations.labels;
    const nearbyFeature = createFeature(
      createTown('Zermatt', point.x, point.y),
    );

    const lines = listLabelLines(layOutOverlay({nearbyFeature}, previous));

    expect(lines).toContain('Zermatt');
    expect(lines).not.toContain(label.name);
  });

  it('has its text beside an aircraft that is above it', () => {
    const label = createTown('Zermatt', 600, 300);

    const overlay = layOutOverlay({
      nearbyFeature: createFeature(label),
      position: label.position,
    });

    const [{textBounds}] = listHighlights(overlay);
    expect(intersectsRect(textBounds, overlay.aircraftBox)).toBe(false);
  });

  it('keeps its text next to a symbol that lies on the route', () => {
    const nearbyFeature = createFeature(createTown('Zermatt', 600, 385));

    const [{textBounds}] = listHighlights(layOutOverlay({nearbyFeature}));

    expect(
      intersectsRect(textBounds, createCenteredRect({x: 600, y: 385}, 44)),
    ).toBe(true);
  });

  it('returns to its best side when a panel has moved away', () => {
    const nearbyFeature = createFeature(createTown('Zermatt', 800, 200));
    const panel = {x: 790, y: 100, width: 300, height: 200};
    const covered = layOutOverlay({nearbyFeature, obstacles: [panel]});

    const overlay = layOutOverlay({nearbyFeature}, covered);

    expect(listHighlights(overlay)).toEqual(
      listHighlights(layOutOverlay({nearbyFeature})),
    );
  });

  it('takes the highlight from the previous feature', () => {
    const previous = layOutOverlay({
      nearbyFeature: createFeature(createTown('Sion', 400, 400)),
    });

    const overlay = layOutOverlay(
      {nearbyFeature: createFeature(createTown('Zermatt', 600, 300))},
      previous,
    );

    expect(listHighlights(overlay).map(placed => placed.label.name)).toEqual([
      'Zermatt',
    ]);
  });
});
