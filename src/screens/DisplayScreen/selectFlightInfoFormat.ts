// Each list is largest first. A minimum, in points, fits the values of an 18-hour flight in km below two banners.
const HEADLINE_FORMATS = [
  {minWidth: 1000, minHeight: 790, size: 'largeHeadline'},
  {minWidth: 740, minHeight: 700, size: 'mediumHeadline'},
  {minWidth: 600, minHeight: 600, size: 'extraLarge'},
  {minWidth: 840, minHeight: 360, size: 'smallHeadline'},
  {minWidth: 360, minHeight: 640, size: 'smallHeadline'},
  {minWidth: 0, minHeight: 0, size: 'small'},
] as const;

const CARD_FORMATS = [
  {minWidth: 740, minHeight: 790, size: 'extraLarge', spacing: 'gap-8 p-10'},
  {minWidth: 600, minHeight: 600, size: 'large', spacing: 'gap-5 p-7'},
  {minWidth: 840, minHeight: 385, size: 'small', spacing: 'gap-4 p-3'},
  {minWidth: 375, minHeight: 740, size: 'small', spacing: 'gap-5 p-4'},
  {minWidth: 0, minHeight: 0, size: 'compact', spacing: 'gap-3 p-3'},
] as const;

export function selectFlightInfoFormat(width: number, height: number) {
  const fitsWindow = (format: {minWidth: number; minHeight: number}) =>
    width >= format.minWidth && height >= format.minHeight;
  const [headline] = HEADLINE_FORMATS.filter(fitsWindow);
  const [card] = CARD_FORMATS.filter(fitsWindow);
  return {headline: headline.size, card: card.size, spacing: card.spacing};
}
