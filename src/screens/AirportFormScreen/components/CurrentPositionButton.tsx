import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {LocationPermissionSheet} from '@/components/LocationPermissionSheet';
import {Notice} from '@/components/Notice';
import {toCoordinateText} from '@/features/airports/airportForm';
import {METERS_PER_FOOT} from '@/utils/units';

import type {AirportForm} from '../useAirportForm';
import {useCurrentPosition} from '../useCurrentPosition';

export function CurrentPositionButton({form}: {form: AirportForm}) {
  const {t} = useTranslation();
  const {status, requestPosition, openLocationSettings, permissionSheetProps} =
    useCurrentPosition(({lat, lon, altM}) => {
      form.setText('lat', toCoordinateText(lat));
      form.setText('lon', toCoordinateText(lon));
      // A surveyed elevation that the operator typed is better than a GPS altitude.
      if (altM !== null && form.getValues('elevationFt') === '') {
        form.setText('elevationFt', String(Math.round(altM / METERS_PER_FOOT)));
      }
    });
  const isWaiting = status === 'waiting';

  return (
    <>
      <Button
        label={t(
          `airports.currentPosition.${isWaiting ? 'waiting' : 'action'}`,
        )}
        icon={LocateFixed}
        variant="tinted"
        size="small"
        isBusy={isWaiting}
        onPress={requestPosition}
      />
      {status !== 'idle' && !isWaiting && (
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
