import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Compass from 'lucide-react-native/icons/compass';
import Gauge from 'lucide-react-native/icons/gauge';
import Satellite from 'lucide-react-native/icons/satellite';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {LiveReadout} from './LiveReadout';

const CARDS = [
  {name: 'speed', icon: Gauge},
  {name: 'altitude', icon: ArrowUpFromLine},
  {name: 'temperature', icon: Thermometer},
  {name: 'track', icon: Compass},
  {name: 'pressurisation', icon: Wind},
  {name: 'accuracy', icon: Satellite},
] as const;

const FORMATS = {
  extraLarge: {
    gap: 'gap-4',
    card: 'rounded-[20px] px-6 py-5',
    hasShortLabels: false,
  },
  large: {
    gap: 'gap-3',
    card: 'rounded-[20px] px-5 py-3',
    hasShortLabels: false,
  },
  small: {gap: 'gap-2', card: 'rounded-2xl px-3 py-2', hasShortLabels: true},
  compact: {
    gap: 'gap-1.5',
    card: 'rounded-xl px-2.5 py-1',
    hasShortLabels: true,
  },
};

interface Props {
  size: keyof typeof FORMATS;
  columnCount: 2 | 3;
  /** Shares the page equally with the altitude profile. */
  isStretched: boolean;
}

export function FlightValueCards({size, columnCount, isStretched}: Props) {
  const {t} = useTranslation();
  const format = FORMATS[size];
  const groupClasses = twJoin(format.gap, isStretched && 'flex-1');
  const rows = Array.from({length: CARDS.length / columnCount}, (_, rowIndex) =>
    CARDS.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <View className={groupClasses}>
      {rows.map(cards => (
        <View key={cards[0].name} className={twJoin('flex-row', groupClasses)}>
          {cards.map(({name, icon}) => (
            <LiveReadout
              key={name}
              name={name}
              label={
                name === 'temperature' && format.hasShortLabels
                  ? t('display.shortTemperature')
                  : undefined
              }
              icon={icon}
              size={size}
              className={twJoin(
                'flex-1 justify-center gap-0.5 border border-white/5 bg-display-card',
                format.card,
              )}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
