import {fitText, type TextLimits} from '@/features/text/fitText';

import {DisplayText} from '../display/DisplayText';

const LINE_HEIGHT_RATIO = 1.15;
const LETTER_SPACING_RATIO = -0.025;

interface Props extends TextLimits {
  text: string;
}

/** The title of a cabin page, as large as its limits allow. */
export function Headline({text, maxHeight = Infinity, ...limits}: Props) {
  const {fontSize} = fitText(text, {
    ...limits,
    maxHeight: maxHeight / LINE_HEIGHT_RATIO,
  });
  return (
    <DisplayText
      role="heading"
      className="font-light"
      style={{
        maxWidth: limits.maxWidth,
        fontSize,
        lineHeight: fontSize * LINE_HEIGHT_RATIO,
        letterSpacing: fontSize * LETTER_SPACING_RATIO,
      }}>
      {text}
    </DisplayText>
  );
}
