import type {CrewProfile} from '@/models/CrewMember';
import {clampValue} from '@/utils/clampValue';

import {fitText} from '../text/fitText';

/** Sizes are in points. */
export const CARD_BORDER_WIDTH = 1;
export const TEXT_GAP = 4;
const MIN_PREFERRED_FONT_SIZE = 16;
const PREFERRED_LINE_COUNT = 2;
const LINE_HEIGHT_RATIO = 1.25;
const RATIOS_TO_CARD_WIDTH = {padding: 0.07, name: 0.088, position: 0.058};

export type CardText = Pick<CrewProfile, 'name' | 'position'>;

export function calculateCardLayout(cardText: CardText, cardWidth: number) {
  const padding = Math.round(cardWidth * RATIOS_TO_CARD_WIDTH.padding);

  function layOutField(field: keyof CardText, maxFontSize = Infinity) {
    const {fontSize, lineCount} = fitText(cardText[field], {
      maxFontSize: clampValue(
        cardWidth * RATIOS_TO_CARD_WIDTH[field],
        MIN_PREFERRED_FONT_SIZE,
        maxFontSize,
      ),
      maxWidth: cardWidth - 2 * (padding + CARD_BORDER_WIDTH),
      maxLineCount: PREFERRED_LINE_COUNT,
    });
    const lineHeight = fontSize * LINE_HEIGHT_RATIO;
    return {style: {fontSize, lineHeight}, height: lineCount * lineHeight};
  }

  const name = layOutField('name');
  const position = layOutField('position', name.style.fontSize);
  const textHeight = name.height + TEXT_GAP + position.height;
  return {
    padding,
    nameStyle: name.style,
    positionStyle: position.style,
    // The padding is above the photo, below it and below the text.
    heightWithoutPhoto: textHeight + 3 * padding + 2 * CARD_BORDER_WIDTH,
  };
}
