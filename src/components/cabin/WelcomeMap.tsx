import {View} from 'react-native';

import {colors} from '@/constants/colors';
import {getRouteNames} from '@/features/airports/getDisplayCity';
import type {Insets} from '@/features/map/geometry';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {Position} from '@/models/Position';

import {GradientFill} from '../GradientFill';
import {RouteMap} from '../map/RouteMap';
import type {WelcomePlan} from './WelcomePlan';

const EMPTY_TRAIL: Position[] = [];
const ROUTE_MARGIN = 48;
/** Opacity of the page background, by distance in points past the edge of the text. */
const FADE_STOPS = [
  {distance: -260, opacity: 0.97},
  {distance: -100, opacity: 0.92},
  {distance: -20, opacity: 0.8},
  {distance: 50, opacity: 0.18},
  {distance: 85, opacity: 0.04},
  {distance: 130, opacity: 0},
];
const PANEL_FADE_STOPS = [
  {offset: 0, color: colors.display.background, opacity: 0},
  {offset: 1, color: colors.display.background, opacity: 0.9},
];

interface Props {
  plan: WelcomePlan;
  height: number;
  /** The distances from the page's edges to the area that the text and the panel leave free. */
  freeInsets: Insets;
}

/** The route map behind the welcome page. It fades out under the text. */
export function WelcomeMap({plan, height, freeInsets}: Props) {
  const {origin, destination, units} = plan;
  const names = getRouteNames(plan);
  const {width, isLandscape} = useWindowLayout();
  const textSide = isLandscape ? 'left' : 'top';
  const textEdge = freeInsets[textSide];
  const routeEdge = textEdge + ROUTE_MARGIN;
  const textArea = isLandscape
    ? {x: 0, y: 0, width: routeEdge, height}
    : {x: 0, y: 0, width, height: routeEdge};
  const panelArea = {
    x: 0,
    y: height - freeInsets.bottom,
    width,
    height: freeInsets.bottom,
  };

  return (
    <View aria-hidden className="absolute inset-0">
      <RouteMap
        origin={{...origin, name: names.origin}}
        destination={{...destination, name: names.destination}}
        trail={EMPTY_TRAIL}
        aircraft={null}
        units={units}
        insets={{...freeInsets, [textSide]: routeEdge}}
        obstacles={[textArea, panelArea]}
        isActive
      />
      <GradientFill
        direction={isLandscape ? 'right' : 'down'}
        stops={FADE_STOPS.map(({distance, opacity}) => ({
          offset: (textEdge + distance) / (isLandscape ? width : height),
          color: colors.display.background,
          opacity,
        })).filter(({offset}) => offset >= 0 && offset <= 1)}
      />
      <View
        className="absolute inset-x-0 bottom-0"
        style={{height: freeInsets.bottom}}>
        <GradientFill stops={PANEL_FADE_STOPS} />
      </View>
    </View>
  );
}
