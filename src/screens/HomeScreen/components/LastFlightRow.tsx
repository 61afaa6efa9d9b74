import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {formatFlightDate} from '@/features/flight/describePastFlight';
import type {PastFlight} from '@/models/Flight';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {FlightHeader} from './FlightHeader';

export function LastFlightRow({flight}: {flight: PastFlight}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  // The no-break space keeps the day with its month.
  const date = formatFlightDate(flight, 'D\u00a0MMMM');

  return (
    <FlightHeader
      plan={flight}
      caption={
        <Text className="text-xs text-gray-600">
          {t('home.lastFlight.caption', {date})}
        </Text>
      }
      action={
        <Button
          label={t('home.lastFlight.flyReturn')}
          variant="tinted"
          size="small"
          onPress={() =>
            navigation.navigate('FlightSetup', {isReturnFlight: true})
          }
          className="rounded-full"
        />
      }
    />
  );
}
