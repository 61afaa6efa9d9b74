import {fireEventAsync, screen} from '@testing-library/react-native';

import {advanceTime} from './renderApp';

export const TILE_LOAD_DURATION_MS = 500;

/** Jest has no layout, and a map draws nothing until it has a size. */
export async function layOutMaps(size = {width: 750, height: 1334}) {
  const maps = screen.getAllByLabelText(/^Map of/, {
    includeHiddenElements: true,
  });
  for (const map of maps) {
    await fireEventAsync(map, 'layout', {nativeEvent: {layout: size}});
  }
  await advanceTime(TILE_LOAD_DURATION_MS);
  // A live route view then loads its night layer.
  await advanceTime(TILE_LOAD_DURATION_MS);
}

function findMapElements(type) {
  return screen
    .getByRole('img', {name: /^Map of/})
    .findAll(node => node.type === type);
}

/** The lines of SVG text on the visible map, which `getByText` does not find. */
export function listMapTexts() {
  const spans = findMapElements('RNSVGTSpan');
  return [...new Set(spans.map(span => span.props.content))];
}

export function listMapImageUris() {
  const images = findMapElements('RNSVGImage');
  return [...new Set(images.map(image => image.props.src.uri))];
}
