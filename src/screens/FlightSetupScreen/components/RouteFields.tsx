import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {colors} from '@/constants/colors';
import type {RouteEndpoint} from '@/features/flightSetup/flightSetupForm';

import type {FlightSetupForm} from '../useFlightSetupForm';
import {EndpointButton} from './EndpointButton';
import {RouteSummary} from './RouteSummary';

interface Props {
  form: FlightSetupForm;
  onPressEndpoint: (endpoint: RouteEndpoint) => void;
}

export function RouteFields({form, onPressEndpoint}: Props) {
  const {t} = useTranslation();
  const {control} = form;
  const {errors} = useFormState({control});
  const [origin, destination, units] = useWatch({
    control,
    name: ['origin', 'destination', 'units'],
  });
  const error = errors.origin?.message ?? errors.destination?.message;

  function swapEndpoints() {
    form.setValue('origin', destination);
    form.setEndpoint('destination', origin);
  }

  return (
    <View className="gap-2.5">
      <View className="rounded-xl bg-gray-50">
        <EndpointButton
          endpoint="origin"
          airport={origin}
          isInvalid={errors.origin !== undefined}
          onPress={() => onPressEndpoint('origin')}
        />
        {/* The margins cancel the button's height, which centres it on the divider. */}
        <View
          pointerEvents="box-none"
          className="z-10 -my-[22px] flex-row items-center px-4">
          <View className="h-px flex-1 bg-gray-200" />
          <IconButton
            icon={ArrowUpDown}
            label={t('flightSetup.route.swap')}
            color={colors.primary.DEFAULT}
            onPress={swapEndpoints}
            className="border border-gray-200 bg-white"
          />
        </View>
        <EndpointButton
          endpoint="destination"
          airport={destination}
          isInvalid={errors.destination !== undefined}
          onPress={() => onPressEndpoint('destination')}
        />
      </View>
      {error && (
        <Text role="alert" className="text-xs text-error">
          {error}
        </Text>
      )}
      {!error && origin && destination && (
        <RouteSummary origin={origin} destination={destination} units={units} />
      )}
    </View>
  );
}
