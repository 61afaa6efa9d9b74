import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';

import type {AircraftType} from '@/models/Flight';

import {AIRCRAFT_SHAPES, AIRCRAFT_VIEW_BOX} from '../aircraftShapes';

interface Props {
  type: AircraftType;
  size: number;
  color: string;
}

/** A silhouette, nose up. The windscreen is a hole, so it suits any background. */
export const AircraftIcon = memo(function AircraftIcon({
  type,
  size,
  color,
}: Props) {
  const {wings, fuselage, windscreen, rotorDisc, upperParts} =
    AIRCRAFT_SHAPES[type];
  return (
    <Svg width={size} height={size} viewBox={AIRCRAFT_VIEW_BOX} aria-hidden>
      {rotorDisc && <Path d={rotorDisc} fill={color} fillOpacity={0.2} />}
      <Path d={wings} fill={color} />
      <Path d={fuselage + windscreen} fill={color} fillRule="evenodd" />
      {upperParts && <Path d={upperParts} fill={color} />}
    </Svg>
  );
});
