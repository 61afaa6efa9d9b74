import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';

import {RegionPicture} from '@/components/regions/RegionPicture';
import {colors} from '@/constants/colors';
import {AIRCRAFT_SHAPES} from '@/features/map/aircraftShapes';

/** An Atlantic crossing on the World picture. Coordinates are that picture's pixels. */
export function RouteIllustration() {
  const {wings, fuselage, upperParts} = AIRCRAFT_SHAPES.jet;
  return (
    <>
      <RegionPicture regionId="world" />
      <View aria-hidden className="absolute inset-0">
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1440 960"
          preserveAspectRatio="xMidYMid slice">
          <G fill="none" strokeLinecap="round" strokeWidth={7}>
            <Path
              d="M322 370Q465 281 622 270"
              stroke={colors.display.highlight}
            />
            <Path
              d="M690 268Q778 274 862 310"
              stroke={colors.white}
              strokeDasharray="0.1 18"
            />
          </G>
          <G fill={colors.display.background} strokeWidth={7}>
            <Circle
              cx={322}
              cy={370}
              r={11}
              stroke={colors.display.highlight}
            />
            <Circle cx={862} cy={310} r={11} stroke={colors.white} />
          </G>
          <G
            fill={colors.white}
            transform="translate(622 270) rotate(86) scale(1.3)">
            <Path d={wings} />
            <Path d={fuselage} />
            <Path d={upperParts} />
          </G>
        </Svg>
      </View>
    </>
  );
}
