import MapPin from 'lucide-react-native/icons/map-pin';
import {useMemo} from 'react';
import {View} from 'react-native';

import {colors} from '@/constants/colors';
import {getRectStyle} from '@/features/map/components/getRectStyle';
import {Label} from '@/features/map/components/Label';
import {TileLayer} from '@/features/map/components/TileLayer';
import {getCenter, type Rect} from '@/features/map/geometry';
import {placeLabels} from '@/features/map/labels/placeLabels';
import {getVisibleArea, indexRoute} from '@/features/map/labels/placementArea';
import {createLocalProjection} from '@/features/map/viewport/closeViewport';
import type {MapLayout} from '@/features/map/viewport/MapLayout';
import {useSettings} from '@/hooks/useSettings';
import type {Position} from '@/models/Position';

import {useMapScale} from './useMapScale';
import {useScene} from './useScene';

const POINTS_PER_NM = 12;
const PIN_SIZE_PT = 40;
/** How far down its square the icon's tip lies. */
const PIN_TIP_RATIO = 22 / 24;

function getPinBox(screen: Rect): Rect {
  const {x, y} = getCenter(screen);
  return {
    x: x - PIN_SIZE_PT / 2,
    y: y - PIN_SIZE_PT * PIN_TIP_RATIO,
    width: PIN_SIZE_PT,
    height: PIN_SIZE_PT,
  };
}

interface Props {
  position: Position;
  layout: MapLayout;
}

export function LocationView({position: {lat, lon}, layout}: Props) {
  const {size, pixelRatio} = layout;
  const {altUnit} = useSettings().settings.units;
  const scale = useMapScale();
  const viewport = useMemo(() => {
    const area = {x: 0, y: 0, ...size};
    const projection = createLocalProjection({
      center: {lat, lon},
      centerPoint: getCenter(area),
      pointsPerNm: POINTS_PER_NM,
      pixelRatio,
    });
    return {projection, area};
  }, [lat, lon, pixelRatio, size]);
  const scene = useScene(viewport, true);

  const labels = useMemo(() => {
    if (!scene) {
      return [];
    }
    const {projection, area} = scene.viewport;
    const visibleArea = getVisibleArea(area, []);
    return placeLabels(scene.labels, {
      projection,
      area: {...visibleArea, routeIndex: indexRoute([], [])},
      bounds: visibleArea.view,
      obstacles: [getPinBox(area)],
      pinnedLabels: [],
      altUnit,
      scale,
    });
  }, [altUnit, scale, scene]);

  return (
    <>
      {scene && <TileLayer tiles={scene.tiles} />}
      {labels.map(placed => (
        <Label key={placed.label.name} placed={placed} isVisible />
      ))}
      <View style={getRectStyle(getPinBox(viewport.area))}>
        <MapPin
          size={PIN_SIZE_PT}
          strokeWidth={1.25}
          color={colors.map.halo}
          fill={colors.display.highlight}
        />
      </View>
    </>
  );
}
