import {useAtomValue} from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {activePackAtom} from '@/atoms/regions';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {colors} from '@/constants/colors';
import {getRouteCoverage} from '@/features/flightSetup/getRouteCoverage';
import type {FlightPlan} from '@/models/Flight';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {formatDistance, joinQuantity} from '@/utils/formatQuantity';
import {calculateDistanceNm} from '@/utils/geo';

type Props = Pick<FlightPlan, 'origin' | 'destination' | 'units'>;

/** The route's distance, and whether the active map covers it. */
export function RouteSummary({origin, destination, units}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const pack = useAtomValue(activePackAtom);
  const coverage = pack
    ? getRouteCoverage(origin, destination, pack.coverage)
    : 'none';
  const distanceNm = calculateDistanceNm(origin, destination);
  const summary = t(`flightSetup.coverage.${coverage}.summary`, {
    distance: joinQuantity(formatDistance(distanceNm, units.distanceUnit)),
    region: pack && t(`regions.name.${pack.regionId}`),
  });

  if (coverage !== 'inside') {
    return (
      <Notice
        tone="warning"
        title={summary}
        message={t(`flightSetup.coverage.${coverage}.message`)}>
        <Button
          label={t('flightSetup.coverage.openRegions')}
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('Regions')}
          className="bg-white"
        />
      </Notice>
    );
  }
  return (
    <View className="flex-row items-center gap-1.5">
      <CircleCheck size={16} color={colors.success.DEFAULT} />
      <Text className="flex-1 text-xs text-gray-600">{summary}</Text>
    </View>
  );
}
