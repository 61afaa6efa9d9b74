import {useTranslation} from 'react-i18next';
import {twJoin} from 'tailwind-merge';

import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/colors';
import {AircraftIcon} from '@/features/map/components/AircraftIcon';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {AircraftType} from '@/models/Flight';

interface Props {
  type: AircraftType;
  isSelected: boolean;
  onPress: () => void;
}

export function AircraftOption({type, isSelected, onPress}: Props) {
  const {t} = useTranslation();
  const {isNarrow} = useWindowLayout();
  const color = isSelected ? colors.primary.DEFAULT : colors.gray[600];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={twJoin(
        'grow items-center rounded-xl border',
        isNarrow
          ? 'basis-2/5 flex-row gap-2 p-1.5'
          : 'basis-1/5 gap-1 pb-2 pt-3',
        isSelected
          ? 'border-primary bg-primary-tint'
          : 'border-transparent bg-gray-50',
      )}>
      <AircraftIcon type={type} size={isNarrow ? 36 : 44} color={color} />
      <Text
        // "Helicopter" cannot wrap, and the tile fits no larger size.
        maxFontSizeMultiplier={isNarrow ? 1.3 : 1.1}
        className={twJoin(
          'font-medium text-2xs',
          isNarrow ? 'flex-1' : 'text-center',
        )}
        style={{color}}>
        {t(`flightSetup.aircraft.${type}`)}
      </Text>
    </Touchable>
  );
}
