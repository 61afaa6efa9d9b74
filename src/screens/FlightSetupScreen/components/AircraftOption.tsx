import {useTranslation} from 'react-i18next';
import {twJoin} from 'tailwind-merge';

import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/colors';
import {AircraftIcon} from '@/features/map/components/AircraftIcon';
import type {AircraftType} from '@/models/Flight';

interface Props {
  type: AircraftType;
  isSelected: boolean;
  onPress: () => void;
}

export function AircraftOption({type, isSelected, onPress}: Props) {
  const {t} = useTranslation();
  const color = isSelected ? colors.primary.DEFAULT : colors.gray[600];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={twJoin(
        'flex-1 items-center gap-1 rounded-xl border pb-2 pt-3',
        isSelected
          ? 'border-primary bg-primary-tint'
          : 'border-transparent bg-gray-50',
      )}>
      <AircraftIcon type={type} size={44} color={color} />
      <Text
        // "Helicopter" cannot wrap, and a quarter of a phone's width fits no more.
        maxFontSizeMultiplier={1.1}
        className="text-center font-medium text-2xs"
        style={{color}}>
        {t(`flightSetup.aircraft.${type}`)}
      </Text>
    </Touchable>
  );
}
