import {buildPathData} from './buildPathData';

const CLIP = {x: 0, y: 0, width: 100, height: 100};

function createPart(coordinates, isClosed = false) {
  const xs = coordinates.filter((_, index) => index % 2 === 0);
  const ys = coordinates.filter((_, index) => index % 2 === 1);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  const bounds = {
    x,
    y,
    width: Math.max(...xs) - x,
    height: Math.max(...ys) - y,
  };
  return {coordinates: Int16Array.from(coordinates), isClosed, bounds};
}

it('closes a ring', () => {
  const ring = createPart([10, 10, 90, 10, 50, 90], true);

  expect(buildPathData([ring], CLIP)).toBe('M10 10 90 10 50 90Z');
});

it('omits a part outside the clip', () => {
  expect(buildPathData([createPart([200, 0, 300, 50])], CLIP)).toBe('');
});

it('keeps only the ends of a run of vertices beyond one edge', () => {
  const line = createPart([50, 10, 150, 10, 300, 40, 200, 60, 150, 90, 50, 90]);

  expect(buildPathData([line], CLIP)).toBe('M50 10 150 10 150 90 50 90');
});

it('keeps the corners of a ring that surrounds the clip', () => {
  const ring = createPart([-9, -9, 50, -9, 200, -9, 200, 200, -9, 200], true);

  expect(buildPathData([ring], CLIP)).toBe('M-9 -9 200 -9 200 200 -9 200Z');
});
