import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {twJoin} from 'tailwind-merge';

import {colors} from '@/constants/colors';

import {RowLabel, type RowLabelProps} from './RowLabel';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props extends RowLabelProps {
  value?: string;
  onPress: () => void;
  className?: string;
}

export function ListRow({value, onPress, className, ...labelProps}: Props) {
  return (
    <Touchable
      onPress={() => onPress()}
      className={twJoin('flex-row items-center gap-3', className)}>
      <RowLabel {...labelProps} />
      {value ? (
        <Text numberOfLines={1} className="max-w-[45%] text-sm text-gray-600">
          {value}
        </Text>
      ) : null}
      <ChevronRight size={18} color={colors.gray[400]} />
    </Touchable>
  );
}
