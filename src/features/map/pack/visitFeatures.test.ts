import {yieldToEventLoop} from '@/utils/yieldToEventLoop';

import {visitFeatures} from './visitFeatures';

const FEATURES = Array(100).fill({
  parts: [{coordinates: new Int16Array(3000)}],
});
const TILE = {readFeatures: () => FEATURES};

it('visits every feature of a large layer', async () => {
  const visit = jest.fn();

  await visitFeatures(TILE, 'layer', visit);

  expect(visit).toHaveBeenCalledTimes(FEATURES.length);
});

it('yields to the event loop while it visits a large layer', async () => {
  const visit = jest.fn();

  const completion = visitFeatures(TILE, 'layer', visit);
  await yieldToEventLoop();
  const visitCountAtFirstYield = visit.mock.calls.length;
  await completion;

  expect(visitCountAtFirstYield).toBeLessThan(10);
});
