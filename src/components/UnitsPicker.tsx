import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {unitsSchema, type Units} from '@/models/Units';

import {SegmentedControl} from './SegmentedControl';

const UNIT_ROWS = [
  ['distanceUnit', 'altUnit'],
  ['speedUnit', 'tempUnit'],
] as const;

interface Props {
  value: Units;
  onChange: (units: Units) => void;
}

export function UnitsPicker({value, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <View className="gap-2">
      {UNIT_ROWS.map(fields => (
        <View key={fields[0]} className="flex-row gap-2">
          {fields.map((field, index) => (
            <SegmentedControl
              key={field}
              label={t(`units.${field}`)}
              options={unitsSchema.shape[field].options}
              value={value[field]}
              getOptionLabel={unit => t(`units.symbol.${unit}`)}
              onChange={unit => onChange({...value, [field]: unit})}
              className={index === 0 ? 'flex-[3]' : 'flex-[2]'}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
