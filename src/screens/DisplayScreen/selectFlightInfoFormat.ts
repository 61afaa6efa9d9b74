// Each list is largest first. A minimum size, in points, fits the altitude profile and the values of an 18-hour flight in km.
const LARGE_WINDOW_FORMATS = [
  {
    minSize: [1080, 720],
    headline: 'largeHeadline',
    card: 'extraLarge',
    spacing: 'gap-7 px-10 py-7',
  },
  {
    minSize: [740, 940],
    headline: 'mediumHeadline',
    card: 'extraLarge',
    spacing: 'gap-8 p-10',
  },
  {
    minSize: [740, 600],
    headline: 'mediumHeadline',
    card: 'large',
    spacing: 'gap-5 px-10 py-7',
  },
  {
    minSize: [0, 560],
    headline: 'extraLarge',
    card: 'large',
    spacing: 'gap-5 p-7',
  },
  {
    minSize: [0, 0],
    headline: 'extraLarge',
    card: 'large',
    spacing: 'gap-3 px-10 py-3',
  },
] as const;

const SMALL_WINDOW_FORMATS = [
  {
    minSize: [740, 280],
    headline: 'smallHeadline',
    card: 'small',
    spacing: 'gap-5 p-3',
  },
  {
    minSize: [375, 600],
    headline: 'smallHeadline',
    card: 'small',
    spacing: 'gap-5 p-4',
  },
  {
    minSize: [360, 520],
    headline: 'smallHeadline',
    card: 'compact',
    spacing: 'gap-3 p-3',
  },
  {minSize: [0, 0], headline: 'small', card: 'compact', spacing: 'gap-3 p-3'},
] as const;

/** `width` and `height` exclude the status banner and the safe area insets. */
export function selectFlightInfoFormat(
  {width, height}: {width: number; height: number},
  isLarge: boolean,
) {
  const formats = isLarge ? LARGE_WINDOW_FORMATS : SMALL_WINDOW_FORMATS;
  const [format] = formats.filter(
    ({minSize: [minWidth, minHeight]}) =>
      width >= minWidth && height >= minHeight,
  );
  return format;
}
