import {View, type ViewProps} from 'react-native';
import {twMerge} from 'tailwind-merge';

/** A dark panel over the map. */
export function DisplayPanel({className, ...props}: ViewProps) {
  return (
    <View
      className={twMerge(
        'rounded-[20px] border border-white/10 bg-display-background/95',
        className,
      )}
      {...props}
    />
  );
}
