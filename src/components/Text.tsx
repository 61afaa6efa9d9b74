import {Text as NativeText, type TextProps} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {MAX_FONT_SCALE} from '@/constants/layout';

/** Body text. A nested `Text` inherits nothing, so it repeats its size, font and colour. */
export function Text({className, ...props}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={twMerge('font-normal text-base text-gray-900', className)}
      {...props}
    />
  );
}
