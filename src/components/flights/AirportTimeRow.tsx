import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {RowLabel} from '@/components/RowLabel';
import {Text} from '@/components/Text';
import type {Airport} from '@/models/Airport';
import {formatLocalTime} from '@/utils/formatTime';

interface Props {
  icon: LucideIcon;
  airport: Airport;
  timeLabel: string;
  timeMs: number | null;
}

export function AirportTimeRow({icon, airport, timeLabel, timeMs}: Props) {
  return (
    <View accessible className="flex-row items-center gap-3">
      <RowLabel
        icon={icon}
        title={airport.name}
        caption={airport.ident ?? airport.city}
      />
      {timeMs !== null && (
        <View className="items-end">
          <Text className="font-semibold">
            {formatLocalTime(timeMs, airport.timeZone)}
          </Text>
          <Text className="text-xs text-gray-600">{timeLabel}</Text>
        </View>
      )}
    </View>
  );
}
