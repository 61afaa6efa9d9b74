import {act, renderHook} from '@testing-library/react-native';

import {SECOND_MS} from '@/constants/time';
import {ServicesContext} from '@/services/ServicesContext';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {useRowDrag} from './useRowDrag';

const ROW_HEIGHTS = Array(10).fill(100);
const VIEWPORT_HEIGHT = 300;

/** Holds a row at `translationY` for five seconds, drops it and returns its new index. */
function holdAndDropRow({scrollY, index, translationY}) {
  const services = createFakeServices();
  const onMove = jest.fn();
  const {result} = renderHook(() => useRowDrag(ROW_HEIGHTS, onMove), {
    wrapper: ({children}) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  const {onLayout, onScroll} = result.current.scrollViewProps;
  act(() => onLayout({nativeEvent: {layout: {height: VIEWPORT_HEIGHT}}}));
  act(() => onScroll({nativeEvent: {contentOffset: {y: scrollY}}}));

  act(() => result.current.updateDrag(index, translationY));
  act(() => jest.advanceTimersByTime(5 * SECOND_MS));
  act(() => result.current.endDrag(index, translationY, true));

  const [, toIndex] = onMove.mock.lastCall;
  return toIndex;
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('useRowDrag', () => {
  it('scrolls to the last row while a row crosses the bottom edge', () => {
    expect(holdAndDropRow({scrollY: 0, index: 0, translationY: 220})).toBe(9);
  });

  it('scrolls to the first row while a row crosses the top edge', () => {
    expect(holdAndDropRow({scrollY: 700, index: 8, translationY: -120})).toBe(
      0,
    );
  });

  it('does not scroll while a row is inside the viewport', () => {
    expect(holdAndDropRow({scrollY: 300, index: 3, translationY: 100})).toBe(4);
  });
});
