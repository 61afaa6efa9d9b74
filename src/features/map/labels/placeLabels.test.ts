import {sampleGreatCircle} from '@/utils/geo';

import {
  TABLET_LAYOUT,
  TABLET_SCREEN,
} from '../../../../test/factories/mapLayouts';
import {
  createTown,
  getPosition,
  layOutOverlay,
  listLabelLines,
  PANEL,
  PROJECTION,
} from '../../../../test/factories/overlays';
import {containsRect, intersectsRect} from '../geometry';
import {getCloseView} from '../viewport/closeViewport';

function listOverlaps(rects) {
  return rects.filter((rect, index) =>
    rects.slice(index + 1).some(other => intersectsRect(rect, other)),
  );
}

describe('labels', () => {
  it('overlap neither each other, the panel nor the tags', () => {
    const {labels, tags} = layOutOverlay().annotations;

    expect(labels.length).toBeGreaterThan(15);
    expect(
      listOverlaps([
        PANEL,
        ...tags.map(tag => tag.box),
        ...labels.map(placed => placed.bounds),
      ]),
    ).toEqual([]);
  });

  it('lie wholly on the screen', () => {
    const {labels} = layOutOverlay().annotations;

    expect(
      labels.filter(placed => !containsRect(TABLET_SCREEN, placed.bounds)),
    ).toEqual([]);
  });

  it('are omitted when they collide with a lower rank number', () => {
    const labels = [
      createTown('Minor', 800, 200, 2),
      createTown('Major', 805, 200, 1),
    ];

    expect(listLabelLines(layOutOverlay({labels}))).toEqual(['Major']);
  });

  it('wrap a long name near its middle', () => {
    const labels = [createTown('La Chapelle-Saint-Mesmin-sur-Loire', 800, 200)];

    expect(listLabelLines(layOutOverlay({labels}))).toEqual([
      'La Chapelle-Saint-',
      'Mesmin-sur-Loire',
    ]);
  });

  it('name a river once', () => {
    const labels = [200, 900].map(x => ({
      kind: 'river',
      name: 'Po',
      rank: 0,
      angleDeg: 0,
      position: getPosition(x, 300),
    }));

    expect(listLabelLines(layOutOverlay({labels}))).toEqual(['Po']);
  });

  it('use the anchor of a sea that the aircraft will not pass over', () => {
    const labels = [getPosition(640, 360), getPosition(900, 200)].map(
      position => ({
        kind: 'sea',
        name: 'Sea',
        rank: 0,
        minZoom: 0,
        position,
      }),
    );

    const [placed] = layOutOverlay({labels}).annotations.labels;

    expect(placed.label).toBe(labels[1]);
  });

  it('move the name of a country in from the edge of the screen', () => {
    const labels = [{...createTown('India', 1165, 300), kind: 'country'}];

    expect(listLabelLines(layOutOverlay({labels}))).toEqual(['INDIA']);
  });

  it('stay out of the gap between a panel and the edge of the screen', () => {
    const panel = {...PANEL, y: 630};
    const labels = [createTown('Turin', 300, 806)];

    expect(listLabelLines(layOutOverlay({labels, obstacles: [panel]}))).toEqual(
      [],
    );
  });

  it('may be 45 points apart when they are the most important in view', () => {
    const labels = [
      createTown('Aosta', 800, 200),
      createTown('Zermatt', 800, 245),
    ];

    expect(listLabelLines(layOutOverlay({labels}))).toHaveLength(2);
  });

  it('take the side away from the route', () => {
    const [placed] = layOutOverlay({labels: [createTown('Zermatt', 560, 385)]})
      .annotations.labels;

    expect(placed.textAnchor).toBe('end');
  });

  it.each([
    ['ft', '14,692 ft'],
    ['m', '4,478 m'],
  ])('give the height of a peak in %s', (altUnit, expected) => {
    const labels = [
      {
        kind: 'peak',
        name: 'Matterhorn',
        rank: 0,
        elevationM: 4478,
        position: getPosition(800, 200),
      },
    ];

    expect(listLabelLines(layOutOverlay({labels, altUnit}))).toEqual([
      'Matterhorn',
      expected,
    ]);
  });

  it('leave the area of a panel that appears', () => {
    const banner = {x: 400, y: 0, width: 700, height: 200};

    const {labels} = layOutOverlay(
      {obstacles: [PANEL, banner]},
      layOutOverlay(),
    ).annotations;

    expect(
      labels.filter(placed => intersectsRect(banner, placed.bounds)),
    ).toEqual([]);
  });

  it('keep their placement while they are on a panning screen', () => {
    const movedLabels = [];
    let previous = null;

    for (const position of sampleGreatCircle(
      getPosition(400, 400),
      getPosition(900, 300),
      0.5,
    )) {
      const view = getCloseView(PROJECTION.project(position), TABLET_LAYOUT);
      const overlay = layOutOverlay(
        {
          isPanning: true,
          position,
          view,
          area: view,
          origin: {name: 'West', lat: 46, lon: 0},
          destination: {name: 'East', lat: 46, lon: 20},
        },
        previous,
      );
      movedLabels.push(
        ...(previous?.annotations.labels ?? []).filter(
          placed =>
            intersectsRect(view, placed.bounds) &&
            !overlay.annotations.labels.includes(placed),
        ),
      );
      previous = overlay;
    }

    expect(movedLabels).toEqual([]);
  });
});
