import fc from 'fast-check';

import {sampleGreatCircle} from '@/utils/geo';

import {
  createScreenProjection,
  TABLET_LAYOUT,
  TABLET_SCREEN,
} from '../../../test/factories/mapLayouts';
import {containsPoint, containsRect, intersectsRect} from './geometry';
import {updateOverlay} from './overlay';
import {getCloseView} from './viewport/closeViewport';

const PROJECTION = createScreenProjection({lat: 46, lon: 8}, 20);
const PANEL = {x: 24, y: 662, width: 1146, height: 148};

const getPosition = (x, y) => PROJECTION.unproject({x, y});

function createTown(name, x, y, rank = 0) {
  return {
    kind: 'city',
    name,
    rank,
    minZoom: 0,
    position: getPosition(x, y),
    isCapital: false,
    population: 5000,
  };
}

const TOWNS = fc
  .sample(fc.noBias(fc.tuple(fc.nat(1800), fc.nat(1200))), {
    seed: 1,
    numRuns: 400,
  })
  .map(([x, y], index) => createTown(`Town ${index}`, x - 300, y - 200, index));

const INPUT = {
  projection: PROJECTION,
  area: TABLET_SCREEN,
  view: TABLET_SCREEN,
  isPanning: false,
  obstacles: [PANEL],
  labels: TOWNS,
  origin: {name: 'Geneva', ...getPosition(300, 150)},
  destination: {name: 'Milan', ...getPosition(900, 620)},
  trail: [],
  position: null,
  altUnit: 'ft',
  aircraftSizePt: 62,
  scale: 1,
};

const layOut = (changes = {}, previous = null) =>
  updateOverlay(previous, {...INPUT, ...changes});
const listLines = overlay =>
  overlay.annotations.labels.flatMap(placed => placed.lines);

function listOverlaps(rects) {
  return rects.filter((rect, index) =>
    rects.slice(index + 1).some(other => intersectsRect(rect, other)),
  );
}

describe('labels', () => {
  test('overlap neither each other, the panel nor the tags', () => {
    const {labels, tags} = layOut().annotations;

    expect(labels.length).toBeGreaterThan(15);
    expect(
      listOverlaps([
        PANEL,
        ...tags.map(tag => tag.box),
        ...labels.map(placed => placed.bounds),
      ]),
    ).toEqual([]);
  });

  test('lie wholly on the screen', () => {
    const {labels} = layOut().annotations;

    expect(
      labels.filter(placed => !containsRect(TABLET_SCREEN, placed.bounds)),
    ).toEqual([]);
  });

  test('give way to a lower rank', () => {
    const labels = [
      createTown('Minor', 800, 200, 2),
      createTown('Major', 805, 200, 1),
    ];

    expect(listLines(layOut({labels}))).toEqual(['Major']);
  });

  test('wrap a long name near its middle', () => {
    const labels = [createTown('La Chapelle-Saint-Mesmin-sur-Loire', 800, 200)];

    expect(listLines(layOut({labels}))).toEqual([
      'La Chapelle-Saint-',
      'Mesmin-sur-Loire',
    ]);
  });

  test('name a river once', () => {
    const labels = [200, 900].map(x => ({
      kind: 'river',
      name: 'Po',
      rank: 0,
      angleDeg: 0,
      position: getPosition(x, 300),
    }));

    expect(listLines(layOut({labels}))).toEqual(['Po']);
  });

  test('do not repeat the name of a nearby tag', () => {
    const labels = [createTown('Geneva', 260, 250)];

    expect(listLines(layOut({labels}))).toEqual([]);
  });

  test('take the side away from the route', () => {
    const [placed] = layOut({labels: [createTown('Zermatt', 560, 385)]})
      .annotations.labels;

    expect(placed.textAnchor).toBe('end');
  });

  test.each([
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

    expect(listLines(layOut({labels, altUnit}))).toEqual([
      'Matterhorn',
      expected,
    ]);
  });

  test('leave the area of a panel that appears', () => {
    const banner = {x: 400, y: 0, width: 700, height: 200};

    const {labels} = layOut({obstacles: [PANEL, banner]}, layOut()).annotations;

    expect(
      labels.filter(placed => intersectsRect(banner, placed.bounds)),
    ).toEqual([]);
  });

  test('keep their placement while they are on a panning screen', () => {
    const movedLabels = [];
    let previous = null;

    for (const position of sampleGreatCircle(
      getPosition(400, 400),
      getPosition(900, 300),
      0.5,
    )) {
      const view = getCloseView(PROJECTION.project(position), TABLET_LAYOUT);
      const overlay = layOut(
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

describe('endpoint tags', () => {
  test('stay off the course line', () => {
    const {annotations, courseDots} = layOut({
      destination: {name: 'Milan', ...getPosition(300, 620)},
    });

    expect(
      courseDots.filter(dot =>
        annotations.tags.some(tag => containsPoint(tag.box, dot)),
      ),
    ).toEqual([]);
  });

  test('slide a long name into a narrow map', () => {
    const view = {...TABLET_SCREEN, width: 330};
    const origin = {name: 'Santiago de Compostela', ...getPosition(110, 300)};

    const {tags} = layOut({view, origin}).annotations;

    expect(
      containsRect(view, tags.find(tag => tag.role === 'origin').box),
    ).toBe(true);
  });

  test('do not overlap when the endpoints almost coincide', () => {
    const {tags} = layOut({
      destination: {name: 'Annemasse', ...getPosition(304, 150)},
    }).annotations;

    expect(intersectsRect(tags[0].box, tags[1].box)).toBe(false);
  });
});

describe('the dotted course', () => {
  test('stays in place as the aircraft flies along it', () => {
    const [, position] = sampleGreatCircle(INPUT.origin, INPUT.destination, 3);

    const {courseDots} = layOut({position});

    expect(courseDots).toEqual(layOut().courseDots.slice(-courseDots.length));
  });

  test('is absent from a past flight', () => {
    expect(
      layOut({trail: [INPUT.origin, getPosition(500, 300)]}).courseDots,
    ).toEqual([]);
  });
});

describe('the nearby feature', () => {
  const createFeature = label => ({kind: 'town', name: label.name, label});
  const listHighlights = overlay =>
    overlay.annotations.labels.filter(placed => placed.label.isHighlighted);

  test('displaces the label that stood on its position', () => {
    const first = layOut();
    const [{label, point}] = first.annotations.labels;
    const nearbyFeature = createFeature(
      createTown('Zermatt', point.x, point.y),
    );

    const lines = listLines(layOut({nearbyFeature}, first));

    expect(lines).toContain('Zermatt');
    expect(lines).not.toContain(label.name);
  });

  test('has its text beside an aircraft that is above it', () => {
    const label = createTown('Zermatt', 600, 300);

    const overlay = layOut({
      nearbyFeature: createFeature(label),
      position: label.position,
    });

    const [{textBounds}] = listHighlights(overlay);
    expect(intersectsRect(textBounds, overlay.aircraftBox)).toBe(false);
  });

  test('takes the highlight from the previous feature', () => {
    const first = layOut({
      nearbyFeature: createFeature(createTown('Sion', 400, 400)),
    });

    const overlay = layOut(
      {nearbyFeature: createFeature(createTown('Zermatt', 600, 300))},
      first,
    );

    expect(listHighlights(overlay).map(placed => placed.label.name)).toEqual([
      'Zermatt',
    ]);
  });
});
