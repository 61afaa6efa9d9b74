import type {LucideIcon} from 'lucide-react-native';
import {twMerge} from 'tailwind-merge';

import {colors} from '@/constants/colors';

import {Touchable} from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: string;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = colors.gray[900],
  isDisabled,
  className,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      className={twMerge(
        'items-center justify-center rounded-full',
        className,
      )}>
      <Icon size={22} color={color} />
    </Touchable>
  );
}
