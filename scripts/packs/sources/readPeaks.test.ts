import {readPeaks} from './readPeaks';

it('adds a peak that the built-in list lacks', () => {
  const peak = {name: 'Nockspitze', lat: 47.192, lon: 11.325, elevationM: 2404};

  expect(readPeaks([peak])).toContain(peak);
});

it('skips a built-in summit under another name', () => {
  const peak = {name: 'Cervino', lat: 45.9764, lon: 7.6586, elevationM: 4478};

  expect(readPeaks([peak])).not.toContain(peak);
});
