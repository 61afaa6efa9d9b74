import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {trailAtom} from '@/atoms/flightDisplay';
import {DisplayText} from '@/components/display/DisplayText';
import {DisplayBackground} from '@/components/display/DisplayBackground';
import {RouteMap} from '@/components/map/RouteMap';
import {getDisplayCity} from '@/features/airports/getDisplayCity';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {Flight} from '@/models/Flight';

import {FlightSummaryReadouts} from './FlightSummaryReadouts';

export function ArrivedPage({flight}: {flight: Flight}) {
  const {t} = useTranslation();
  const trail = useAtomValue(trailAtom);
  const {isLarge, isLandscape} = useWindowLayout();
  const {origin, destination} = flight;
  const city = getDisplayCity(destination);

  return (
    <DisplayBackground
      className={twJoin(
        isLarge ? 'gap-10 p-10' : 'gap-4 p-4',
        isLandscape && 'flex-row',
      )}>
      <View
        className={twJoin(
          'justify-center',
          isLarge ? 'gap-12' : 'gap-4',
          isLandscape && 'w-[44%]',
        )}>
        <View
          accessible
          role="heading"
          aria-label={t('display.arrived.title', {city})}>
          <DisplayText
            className={twJoin(
              'font-light text-display-highlight',
              isLarge ? 'text-3xl' : 'text-xl',
            )}>
            {t('display.arrived.welcomeTo')}
          </DisplayText>
          <DisplayText
            numberOfLines={2}
            adjustsFontSizeToFit
            className={twJoin('font-light', isLarge ? 'text-6xl' : 'text-4xl')}>
            {city}
          </DisplayText>
          {destination.name !== city && (
            <DisplayText
              numberOfLines={1}
              className={twJoin(
                'text-display-caption',
                isLarge ? 'text-2xl' : 'text-base',
              )}>
              {destination.name}
            </DisplayText>
          )}
        </View>
        <FlightSummaryReadouts flight={flight} />
      </View>
      <View className="flex-1 overflow-hidden rounded-[20px]">
        <RouteMap
          origin={{...origin, name: getDisplayCity(origin)}}
          destination={{...destination, name: city}}
          trail={trail}
          aircraft={null}
          units={flight.units}
          insets={{top: 0, right: 0, bottom: 0, left: 0}}
          obstacles={[]}
          isActive
        />
      </View>
    </DisplayBackground>
  );
}
