import {
  formatFailure,
  formatPackVersion,
  formatSize,
  formatTimeLeft,
} from './formatDownload';

it.each([
  [0, '0 MB'],
  [1, '1 MB'],
  [48.2e6, '49 MB'],
  [1e9, '1.0 GB'],
])('formats a size of %d bytes as %s', (bytes, expected) => {
  expect(formatSize(bytes)).toBe(expected);
});

it.each([
  [1, '5 s left'],
  [42, '45 s left'],
  [58, '1 min left'],
  [600, '10 min left'],
])('formats %d remaining seconds as %s', (seconds, expected) => {
  const download = {
    pack: {sizeBytes: 500 + seconds * 100},
    downloadedBytes: 500,
  };
  expect(formatTimeLeft(download, 100)).toBe(expected);
});

it('shows different figures when free space is one byte short', () => {
  const failure = {
    reason: 'insufficient_space',
    freeBytes: 1.06e9 - 1,
    requiredBytes: 1.06e9,
  };
  expect(formatFailure(failure)).toBe(
    'Not enough space: 1.0 GB free, 1.1 GB needed',
  );
});

it('omits the content hash from a version', () => {
  expect(formatPackVersion('2027.1+70bc06df')).toBe('Version 2027.1');
});
