import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Path, Stop} from 'react-native-svg';

import {colors} from '@/constants/colors';

import {
  layOutAltitudeProfile,
  type AltitudeProfileData,
} from '../layOutAltitudeProfile';

/** Points. The padding holds the markers, which are centred on the plot's edges. */
const PADDING = 14;
const MIN_PLOT_HEIGHT = 12;
const MAX_PLOT_ASPECT_RATIO = 0.48;
const PLOT_HEIGHT_FRACTION = 0.9;

interface Props extends AltitudeProfileData {
  width: number;
  height: number;
}

export const AltitudeChart = memo(function AltitudeChart({
  width,
  height,
  ...data
}: Props) {
  const plotWidth = width - 2 * PADDING;
  const plotHeight = Math.min(
    height * PLOT_HEIGHT_FRACTION - 2 * PADDING,
    plotWidth * MAX_PLOT_ASPECT_RATIO,
  );
  if (plotHeight < MIN_PLOT_HEIGHT) {
    return null;
  }
  const {origin, aircraft, destination, recordedPath, projectedPath} =
    layOutAltitudeProfile(data, plotWidth, plotHeight);
  const chartHeight = plotHeight + 2 * PADDING;
  const {highlight, caption, background} = colors.display;

  return (
    <View className="absolute bottom-0">
      <Svg
        width={width}
        height={chartHeight}
        viewBox={`${-PADDING} ${-PADDING} ${width} ${chartHeight}`}>
        <Defs>
          <LinearGradient id="altitudeFill" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={highlight} stopOpacity={0.28} />
            <Stop offset={1} stopColor={highlight} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path
          d={`${recordedPath}V${plotHeight}H0Z`}
          fill="url(#altitudeFill)"
        />
        <Path
          d={projectedPath}
          fill="none"
          stroke={caption}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="0.1 8"
        />
        <Path
          d={recordedPath}
          fill="none"
          stroke={highlight}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle cx={origin.x} cy={origin.y} r={6} fill={highlight} />
        <Circle
          cx={destination.x}
          cy={destination.y}
          r={5.5}
          fill={background}
          stroke={colors.white}
          strokeWidth={2}
        />
        <Circle
          cx={aircraft.x}
          cy={aircraft.y}
          r={PADDING}
          fill={colors.white}
          fillOpacity={0.18}
        />
        <Circle cx={aircraft.x} cy={aircraft.y} r={6.5} fill={colors.white} />
      </Svg>
    </View>
  );
});
