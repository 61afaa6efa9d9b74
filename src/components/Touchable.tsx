import {Pressable, type PressableProps} from 'react-native';
import {twMerge} from 'tailwind-merge';

/** The base of every control: a 44-point target with pressed and disabled states. */
export function Touchable({className, ...props}: PressableProps) {
  return (
    <Pressable
      role="button"
      className={twMerge(
        'min-h-11 min-w-11 active:opacity-60',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    />
  );
}
