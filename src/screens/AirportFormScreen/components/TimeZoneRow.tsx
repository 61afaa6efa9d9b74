import Check from 'lucide-react-native/icons/check';

import {RowLabel} from '@/components/RowLabel';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/colors';
import {formatUtcOffset} from '@/features/airports/describeTimeZone';
import {useServices} from '@/services/ServicesContext';

interface Props {
  /** Null is the automatic zone. */
  timeZone: string | null;
  name: string;
  area: string;
  isSelected: boolean;
  onPress: () => void;
}

export function TimeZoneRow({
  timeZone,
  name,
  area,
  isSelected,
  onPress,
}: Props) {
  const {clock} = useServices();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-3 px-5">
      <RowLabel title={name} caption={area} />
      {isSelected && <Check size={20} color={colors.primary.DEFAULT} />}
      {timeZone !== null && (
        <Text className="text-sm text-gray-600">
          {formatUtcOffset(clock.getTimeMs(), timeZone)}
        </Text>
      )}
    </Touchable>
  );
}
