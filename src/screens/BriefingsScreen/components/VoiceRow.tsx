import Check from 'lucide-react-native/icons/check';
import {twJoin} from 'tailwind-merge';

import {RowLabel} from '@/components/RowLabel';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/colors';

interface Props {
  name: string;
  caption: string;
  isSelected: boolean;
  onPress: () => void;
}

export function VoiceRow({name, caption, isSelected, onPress}: Props) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={twJoin(
        'flex-row items-center gap-3 rounded-xl px-3.5',
        isSelected ? 'bg-primary-tint' : 'bg-white',
      )}>
      <RowLabel title={name} caption={caption} />
      {isSelected && <Check size={20} color={colors.primary.DEFAULT} />}
    </Touchable>
  );
}
