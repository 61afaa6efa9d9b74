import {createPeakLabels} from './createPeakLabels';

test('adds a peak that the built-in list lacks', () => {
  const labels = createPeakLabels([
    {name: 'Nockspitze', lat: 47.192, lon: 11.325, elevationM: 2404},
  ]);

  expect(labels.at(-1)).toMatchObject({
    name: 'Nockspitze',
    details: {kind: 'peak', elevationM: 2404},
  });
});

test('skips a built-in summit under another name', () => {
  const labels = createPeakLabels([
    {name: 'Cervino', lat: 45.9764, lon: 7.6586, elevationM: 4478},
  ]);

  expect(labels).toEqual(createPeakLabels([]));
});
