import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MetarField} from '@/components/cabin/MetarField';
import {SegmentedControl} from '@/components/SegmentedControl';
import {Switch} from '@/components/Switch';
import {Text} from '@/components/Text';
import {flightPlanSchema} from '@/models/Flight';

import type {FlightSetupForm} from '../useFlightSetupForm';

interface Props {
  form: FlightSetupForm;
  metarText: string;
  onChangeMetarText: (text: string) => void;
}

export function WelcomeSection({form, metarText, onChangeMetarText}: Props) {
  const {t} = useTranslation();
  const [isEnabled, welcomeExit, destination, units] = useWatch({
    control: form.control,
    name: ['welcomeEnabled', 'welcomeExit', 'destination', 'units'],
  });

  return (
    <View className="gap-2.5">
      <Switch
        label={t('flightSetup.welcome.title')}
        value={isEnabled}
        onChange={value => form.setValue('welcomeEnabled', value)}>
        <View className="flex-1">
          <Text className="font-bold text-lg">
            {t('flightSetup.welcome.title')}
          </Text>
          <Text className="text-xs text-gray-600">
            {t(`flightSetup.welcome.caption.${isEnabled ? 'on' : 'off'}`)}
          </Text>
        </View>
      </Switch>
      {isEnabled && (
        <View className="gap-4">
          <SegmentedControl
            label={t('flightSetup.welcome.exitLabel')}
            options={flightPlanSchema.shape.welcomeExit.options}
            value={welcomeExit}
            getOptionLabel={option => t(`flightSetup.welcome.exit.${option}`)}
            onChange={option => form.setValue('welcomeExit', option)}
          />
          <MetarField
            value={metarText}
            onChange={onChangeMetarText}
            destination={destination}
            units={units}
          />
        </View>
      )}
    </View>
  );
}
