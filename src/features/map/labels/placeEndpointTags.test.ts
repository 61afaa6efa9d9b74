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

describe('endpoint tags', () => {
  test('stay off the course line', () => {
    const {annotations, courseDots} = layOutOverlay({
      destination: {name: 'Milan', ...getPosition(300, 620)},
    });

    expect(
      courseDots.filter(dot =>
        annotations.tags.some(tag => containsPoint(tag.box, dot)),
      ),
    ).toEqual([]);
  });

  test('keep a long name inside a narrow view', () => {
    const view = {...TABLET_SCREEN, width: 330};
    const origin = {name: 'Santiago de Compostela', ...getPosition(110, 300)};

    const {tags} = layOutOverlay({view, origin}).annotations;

    expect(
      containsRect(view, tags.find(tag => tag.role === 'origin').box),
    ).toBe(true);
  });

  test('do not overlap when the endpoints almost coincide', () => {
    const {tags} = layOutOverlay({
      destination: {name: 'Annemasse', ...getPosition(304, 150)},
    }).annotations;

    expect(intersectsRect(tags[0].box, tags[1].box)).toBe(false);
  });
});

describe('the city of an airport', () => {
  const origin = {...OVERLAY_INPUT.origin, ident: 'LSGG'};
  const labels = [createTown('Geneva', 100, 600)];
  const routeProjection = createScreenProjection(origin, 5);

  test('has its own label in a close view', () => {
    expect(listLabelLines(layOutOverlay({origin, labels}))).toEqual(['Geneva']);
  });

  test('is followed by the ident on the tag of a close view', () => {
    expect(layOutOverlay({origin}).annotations.tags).toContainEqual(
      expect.objectContaining({name: 'Geneva', ident: 'LSGG'}),
    );
  });

  test('is named only by the tag in a route view', () => {
    expect(
      listLabelLines(
        layOutOverlay({origin, labels, projection: routeProjection}),
      ),
    ).toEqual([]);
  });

  test('is named only by the tag of an airfield without an ident', () => {
    expect(
      listLabelLines(layOutOverlay({origin: {...origin, ident: null}, labels})),
    ).toEqual([]);
  });

  test('does not hide a distant city of the same name', () => {
    const overlay = layOutOverlay({
      origin,
      labels: [createTown('Geneva', -1600, 150)],
      projection: routeProjection,
    });

    expect(listLabelLines(overlay)).toEqual(['Geneva']);
  });
});
