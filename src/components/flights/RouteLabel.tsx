import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {Text} from '@/components/Text';

interface Props {
  names: {origin: string; destination: string};
  textClassName: string;
}

/** The destination starts a new line only when both names do not fit on one. */
export function RouteLabel({names, textClassName}: Props) {
  const {t} = useTranslation();
  const className = twJoin('shrink', textClassName);
  return (
    <View className="flex-row flex-wrap gap-x-[5px]">
      <Text className={className}>{names.origin}</Text>
      <Text className={className}>{t('flights.routeDestination', names)}</Text>
    </View>
  );
}
