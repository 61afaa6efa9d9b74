import {useTranslation} from 'react-i18next';
import {twMerge} from 'tailwind-merge';

import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {RouteEndpoint} from '@/features/flightSetup/flightSetupForm';
import type {Airport} from '@/models/Airport';

interface Props {
  endpoint: RouteEndpoint;
  airport: Airport | null;
  isInvalid: boolean;
  onPress: () => void;
}

export function EndpointButton({endpoint, airport, isInvalid, onPress}: Props) {
  const {t} = useTranslation();
  const label = t(`flightSetup.route.${endpoint}.label`);
  const name = airport?.name ?? t(`flightSetup.route.${endpoint}.choose`);

  return (
    <Touchable
      aria-label={`${label}: ${name} ${airport?.ident ?? ''}`.trim()}
      onPress={onPress}
      className="py-3 pl-4 pr-16">
      <Text className="text-xs text-gray-600">{label}</Text>
      <Text
        className={twMerge(
          'font-semibold text-lg',
          !airport && 'text-primary',
          isInvalid && 'text-error',
        )}>
        {name}
        {airport?.ident && (
          <Text className="text-xs leading-[26px] text-gray-600">
            {`  ${airport.ident}`}
          </Text>
        )}
      </Text>
    </Touchable>
  );
}
