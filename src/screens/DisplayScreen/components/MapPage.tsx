import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {aircraftAtom, isFixStaleAtom, trailAtom} from '@/atoms/flightDisplay';
import {sunTimeMsAtom} from '@/atoms/sunTime';
import {CloseMap} from '@/components/map/CloseMap';
import {RouteMap} from '@/components/map/RouteMap';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {Flight} from '@/models/Flight';

import {calculateMapPageLayout} from '../calculateMapPageLayout';
import {getMapEndpoints} from '../getMapEndpoints';
import {useAtomValueWhile} from '../useAtomValueWhile';
import {useNearbyFeature} from '../useNearbyFeature';
import {FlightProgressPanel} from './FlightProgressPanel';
import {NearbyFeatureBanner} from './NearbyFeatureBanner';
import {RotationIndicator} from './RotationIndicator';
import {PositionedView} from './PositionedView';

interface Props {
  zoom: 'far' | 'close';
  flight: Flight;
  /** An inactive page does no work per fix. */
  isActive: boolean;
}

export function MapPage({zoom, flight, isActive}: Props) {
  const aircraft = useAtomValueWhile(aircraftAtom, isActive);
  const trail = useAtomValueWhile(trailAtom, isActive);
  const isStale = useAtomValueWhile(isFixStaleAtom, isActive);
  const sunTimeMs = useAtomValueWhile(sunTimeMsAtom, isActive);
  const nearbyFeature = useNearbyFeature(isActive);
  const windowLayout = useWindowLayout();
  const [pageHeight, setPageHeight] = useState(windowLayout.height);
  const [panelHeight, setPanelHeight] = useState(0);
  const layout = calculateMapPageLayout(
    windowLayout,
    {pageHeight, panelHeight},
    useSafeAreaInsets(),
  );
  const FlightMap = zoom === 'far' ? RouteMap : CloseMap;

  return (
    <View
      className="flex-1 overflow-hidden bg-display-background"
      onLayout={event => setPageHeight(event.nativeEvent.layout.height)}>
      <FlightMap
        {...getMapEndpoints(flight)}
        trail={trail}
        aircraft={
          aircraft && {
            position: aircraft,
            trackDeg: aircraft.trackDeg,
            type: flight.icon,
            isStale,
          }
        }
        units={flight.units}
        insets={zoom === 'far' ? layout.insets : layout.closeViewInsets}
        obstacles={layout.obstacles}
        nearbyFeature={nearbyFeature}
        sunTimeMs={sunTimeMs}
        isActive={isActive}
      />
      {isActive && (
        <PositionedView rect={layout.nearbyFeature}>
          <NearbyFeatureBanner />
        </PositionedView>
      )}
      {isActive && windowLayout.isLarge && (
        <PositionedView rect={layout.rotationIndicator}>
          <RotationIndicator currentPage={zoom} />
        </PositionedView>
      )}
      {isActive && (
        <PositionedView rect={layout.panel}>
          <View
            className="absolute inset-x-0 bottom-0"
            onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}>
            <FlightProgressPanel flight={flight} format={layout.panelFormat} />
          </View>
        </PositionedView>
      )}
    </View>
  );
}
