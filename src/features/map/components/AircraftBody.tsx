import {memo, useId} from 'react';
import Svg, {Defs, G, LinearGradient, Path, Stop} from 'react-native-svg';

import {colors} from '@/constants/colors';
import type {AircraftType} from '@/models/Flight';

import {AIRCRAFT_SHAPES, AIRCRAFT_VIEW_BOX} from '../aircraftShapes';

const LIVE_COLORS = {body: colors.white, wing: colors.map.wing};
const STALE_COLORS = {body: colors.display.caption, wing: colors.display.stale};

interface Props {
  type: AircraftType;
  size: number;
  isStale: boolean;
}

/** The shaded and outlined aircraft, which stands out on snow too. */
export const AircraftBody = memo(function AircraftBody({
  type,
  size,
  isStale,
}: Props) {
  const gradientId = useId();
  const {wings, fuselage, windscreen, rotorDisc, upperParts} =
    AIRCRAFT_SHAPES[type];
  const palette = isStale ? STALE_COLORS : LIVE_COLORS;
  return (
    <Svg width={size} height={size} viewBox={AIRCRAFT_VIEW_BOX}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor={palette.wing} />
          <Stop offset={0.3} stopColor={palette.body} />
          <Stop offset={0.7} stopColor={palette.body} />
          <Stop offset={1} stopColor={palette.wing} />
        </LinearGradient>
      </Defs>
      {rotorDisc && (
        <Path d={rotorDisc} fill={palette.body} fillOpacity={0.3} />
      )}
      <Path
        d={wings + fuselage + (upperParts ?? '')}
        fill="none"
        stroke={colors.map.halo}
        strokeOpacity={0.85}
        strokeWidth={2.8}
        strokeLinejoin="round"
      />
      <Path d={wings} fill={palette.wing} />
      <G stroke={colors.display.caption} strokeWidth={0.5}>
        <Path d={fuselage} fill={`url(#${gradientId})`} />
        {upperParts && <Path d={upperParts} fill={palette.body} />}
      </G>
      <Path d={windscreen} fill={colors.map.windscreen} />
    </Svg>
  );
});
