import {useAtomValue} from 'jotai';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {twJoin} from 'tailwind-merge';

import {trailAtom} from '@/atoms/flightDisplay';
import {DisplayBackground} from '@/components/display/DisplayBackground';
import {RouteMap} from '@/components/map/RouteMap';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {Flight} from '@/models/Flight';

import {getMapEndpoints} from '../getMapEndpoints';
import {ArrivalGreeting} from './ArrivalGreeting';
import {FlightSummaryReadouts} from './FlightSummaryReadouts';

const LANDSCAPE_TEXT_WIDTH_FRACTION = 0.46;

export function ArrivedPage({flight}: {flight: Flight}) {
  const trail = useAtomValue(trailAtom);
  const {width, isLarge, isLandscape} = useWindowLayout();
  const {left, right} = useSafeAreaInsets();
  const gutter = isLarge ? 40 : 16;
  const textWidth =
    (width - left - right - 2 * gutter) *
    (isLandscape ? LANDSCAPE_TEXT_WIDTH_FRACTION : 1);

  return (
    <DisplayBackground>
      <View
        className={twJoin('flex-1', isLandscape && 'flex-row')}
        style={{padding: gutter, gap: gutter}}>
        <View
          className="justify-center"
          style={{width: textWidth, gap: gutter}}>
          <ArrivalGreeting destination={flight.destination} width={textWidth} />
          <FlightSummaryReadouts flight={flight} />
        </View>
        <View className="flex-1 overflow-hidden rounded-[20px] border border-white/10">
          <RouteMap
            {...getMapEndpoints(flight)}
            trail={trail}
            aircraft={null}
            units={flight.units}
            insets={{top: 0, right: 0, bottom: 0, left: 0}}
            obstacles={[]}
            isActive
          />
        </View>
      </View>
    </DisplayBackground>
  );
}
