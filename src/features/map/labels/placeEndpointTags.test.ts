import {
  createScreenProjection,
  TABLET_SCREEN,
} from '../../../../test/factories/mapLayouts';
import {
  createTown,
  getPosition,
  layOutOverlay,
  listLabelLines,
  OVERLAY_INPUT,
} from '../../../../test/factories/overlays';
import {containsPoint, containsRect, intersectsRect} from '../geometry';
import {updateRouteFit} from '../viewport/routeViewport';

describe('endpoint tags', () => {
  it('stay off the course line', () => {
    const {annotations, courseDots} = layOutOverlay({
      destination: {name: 'Milan', ...getPosition(300, 620)},
    });

    expect(
      courseDots.filter(dot =>
        annotations.tags.some(tag => containsPoint(tag.box, dot)),
      ),
    ).toEqual([]);
  });

  it('keep a long name inside a narrow view', () => {
    const view = {...TABLET_SCREEN, width: 330};
    const origin = {name: 'Santiago de Compostela', ...getPosition(110, 300)};

    const {tags} = layOutOverlay({view, origin}).annotations;

    expect(
      containsRect(view, tags.find(tag => tag.role === 'origin').box),
    ).toBe(true);
  });

  it('stay off the symbol of the nearby feature', () => {
    const label = createTown('Nyon', 300, 100);

    const {tags} = layOutOverlay({
      labels: [],
      nearbyFeature: {kind: 'town', name: label.name, label},
    }).annotations;

    expect(
      tags.filter(({box}) => containsPoint(box, {x: 300, y: 100})),
    ).toEqual([]);
  });

  it('leave room for the best-ranked city', () => {
    const labels = [createTown('Lausanne', 300, 100)];

    expect(listLabelLines(layOutOverlay({labels}))).toEqual(['Lausanne']);
  });

  it('stay off an aircraft that is beside the endpoint', () => {
    const {annotations, aircraftBox} = layOutOverlay({
      labels: [],
      position: getPosition(362, 70),
    });

    expect(
      annotations.tags.filter(({box}) => intersectsRect(box, aircraftBox)),
    ).toEqual([]);
  });

  it('name the airport once on a return to the origin', () => {
    const {annotations} = layOutOverlay({destination: OVERLAY_INPUT.origin});

    expect(annotations.tags).toHaveLength(1);
  });

  it('do not overlap when the endpoints almost coincide', () => {
    const {tags} = layOutOverlay({
      destination: {name: 'Annemasse', ...getPosition(304, 150)},
    }).annotations;

    expect(intersectsRect(tags[0].box, tags[1].box)).toBe(false);
  });
});

describe.each([
  ['north', {lat: 47.2, lon: 8}],
  ['north-east', {lat: 47.2, lon: 8.3}],
  ['east', {lat: 47, lon: 8.3}],
  ['one mile', {lat: 47.01, lon: 8.02}],
])('names of 60 characters on the smallest map, flying %s', (_, position) => {
  const name = 'Lakeside Estate Private Landing Strip and Northern Heliports';
  const route = {
    origin: {name, ident: 'ZZ01', lat: 47, lon: 8},
    destination: {name, ident: 'ZZ02', ...position},
    trail: [],
    position: null,
  };
  const layout = {
    size: {width: 280, height: 240},
    insets: {top: 8, right: 8, bottom: 8, left: 8},
    pixelRatio: 2,
  };
  const {projection, area} = updateRouteFit(null, {...route, layout}).viewport;
  const {tags} = layOutOverlay({
    ...route,
    projection,
    view: area,
    obstacles: [],
    aircraftSizePt: 32,
    scale: 0.8,
  }).annotations;

  it('are complete', () => {
    expect(tags.map(tag => tag.lines.join(' '))).toEqual([
      `${name} ZZ02`,
      `${name} ZZ01`,
    ]);
  });

  it('lie inside the map', () => {
    expect(tags.filter(tag => !containsRect(area, tag.bounds))).toEqual([]);
  });

  it('do not overlap', () => {
    expect(intersectsRect(tags[0].box, tags[1].box)).toBe(false);
  });
});

describe('the city of an airport', () => {
  const origin = {...OVERLAY_INPUT.origin, ident: 'LSGG'};
  const labels = [createTown('Geneva', 100, 600)];
  const routeProjection = createScreenProjection(origin, 5);

  it('has its own label in a close view', () => {
    expect(listLabelLines(layOutOverlay({origin, labels}))).toEqual(['Geneva']);
  });

  it('is followed by the ident on the tag of a close view', () => {
    expect(layOutOverlay({origin}).annotations.tags).toContainEqual(
      expect.objectContaining({name: 'Geneva', ident: 'LSGG'}),
    );
  });

  it('is named only by the tag in a route view', () => {
    expect(
      listLabelLines(
        layOutOverlay({origin, labels, projection: routeProjection}),
      ),
    ).toEqual([]);
  });

  it('is named only by the tag of an airfield without an ident', () => {
    expect(
      listLabelLines(layOutOverlay({origin: {...origin, ident: null}, labels})),
    ).toEqual([]);
  });

  it('does not hide a distant city of the same name', () => {
    const overlay = layOutOverlay({
      origin,
      labels: [createTown('Geneva', -1600, 150)],
      projection: routeProjection,
    });

    expect(listLabelLines(overlay)).toEqual(['Geneva']);
  });
});
