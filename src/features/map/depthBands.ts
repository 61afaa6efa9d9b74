/** The last zoom draws the sea as nested bands, one tile layer each. */
export const DEPTH_BANDS = {
  getLayer: (index: number) => `depth${index}`,
  /** The band that the ocean layer itself is painted as. */
  shoreIndex: 1,
  /** One per band, from the shore to the trenches. */
  // prettier-ignore
  colors: [
    '#3A9FB8', '#2F89AD', '#297BA3', '#26719B', '#246C97', '#226592', '#21628F',
    '#205E8D', '#1F5B8A', '#1E5988', '#1D5686', '#1C5484', '#1B5282', '#1B5181',
    '#1B5080', '#1A5080', '#1A4F7F', '#194D7D', '#194B7B', '#184979', '#174877',
    '#174675', '#164473', '#164271', '#15416F', '#153F6E', '#143E6D', '#143D6B',
    '#133C6A', '#133B69', '#133A68', '#123866', '#123765', '#113663', '#113461',
    '#10335F', '#0F315D', '#0F305B', '#0E2E59', '#0E2D57', '#0D2C54', '#0D2A52',
    '#0C2950', '#0C274E', '#0B264C', '#0B254A', '#0A2348', '#0A2246', '#092044',
    '#091F43', '#091F42', '#081E40', '#081C3C', '#071A38', '#071733', '#06152F',
  ],
};
