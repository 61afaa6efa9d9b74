import {yieldToEventLoop} from '@/utils/yieldToEventLoop';

import {visitFeatures} from './visitFeatures';

it('lets other tasks run while it visits a large layer', async () => {
  const feature = {parts: [{coordinates: new Int16Array(3000)}]};
  const features = Array(100).fill(feature);
  const visit = jest.fn();

  const completion = visitFeatures(
    {readFeatures: () => features},
    'layer',
    visit,
  );
  await yieldToEventLoop();
  const firstTaskCount = visit.mock.calls.length;
  await completion;

  expect(firstTaskCount).toBeLessThan(10);
  expect(visit).toHaveBeenCalledTimes(features.length);
});
