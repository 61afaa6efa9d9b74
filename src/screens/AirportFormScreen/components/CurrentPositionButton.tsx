import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {Button} from '@/components/Button';
import {LocationPermissionSheet} from '@/components/LocationPermissionSheet';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {colors} from '@/constants/colors';
import {toCoordinateText} from '@/features/airports/airportForm';
import {METERS_PER_FOOT} from '@/utils/units';

import type {AirportForm} from '../useAirportForm';
import {useCurrentPosition} from '../useCurrentPosition';

export function CurrentPositionButton({form}: {form: AirportForm}) {
  const {t} = useTranslation();
  const {
    status,
    requestPosition,
    cancelRequest,
    openLocationSettings,
    permissionSheetProps,
  } = useCurrentPosition(({lat, lon, altM}) => {
    form.setText('lat', toCoordinateText(lat));
    form.setText('lon', toCoordinateText(lon));
    // A surveyed elevation that the operator typed is better than a GPS altitude.
    if (altM !== null && form.getValues('elevationFt') === '') {
      form.setText('elevationFt', String(Math.round(altM / METERS_PER_FOOT)));
    }
  });

  if (status === 'waiting') {
    return (
      <View className="flex-row items-center gap-2.5 rounded-lg bg-primary-tint pl-4">
        <ActivityIndicator color={colors.primary.DEFAULT} aria-hidden />
        <Text role="status" className="flex-1 py-2 font-medium text-md">
          {t('airports.currentPosition.waiting')}
        </Text>
        <Button
          label={t('common.cancel')}
          variant="plain"
          size="small"
          onPress={cancelRequest}
        />
      </View>
    );
  }
  return (
    <>
      <Button
        label={t('airports.currentPosition.action')}
        icon={LocateFixed}
        variant="tinted"
        size="small"
        onPress={requestPosition}
      />
      {status !== 'idle' && (
        <Notice tone="error" message={t(`airports.currentPosition.${status}`)}>
          {status === 'services_off' && (
            <Button
              label={t('common.openSettings')}
              variant="plain"
              size="small"
              onPress={openLocationSettings}
              className="bg-white"
            />
          )}
        </Notice>
      )}
      <LocationPermissionSheet {...permissionSheetProps} />
    </>
  );
}
