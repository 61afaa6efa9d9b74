import type {TextProps} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {Text} from '../Text';

/** White text for Display Mode. The pages never scroll, so its size follows the window, not the font scale. */
export function DisplayText({className, ...props}: TextProps) {
  return (
    <Text
      allowFontScaling={false}
      className={twJoin('text-white', className)}
      {...props}
    />
  );
}
