import {useId} from 'react';
import {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';

import type {DisplayTile} from '../DisplayTile';
import type {Disc} from '../globe/globeProjection';
import {ATMOSPHERE_RADIUS_RATIO, ATMOSPHERE_STOPS} from '../globe/globeStyle';
import {PATH_UNITS_PER_POINT} from '../globe/projectPart';
import {renderShape} from './renderShape';
import {TileCanvas} from './TileCanvas';

interface Props {
  tile: DisplayTile;
  disc: Disc;
  baseColor: string;
}

/** The ground, the limb's shading and the atmosphere share one bitmap. */
export function GlobeTile({tile, disc, baseColor}: Props) {
  const gradientId = useId();
  const ground = {
    cx: disc.center.x * PATH_UNITS_PER_POINT,
    cy: disc.center.y * PATH_UNITS_PER_POINT,
    r: disc.radiusPt * PATH_UNITS_PER_POINT,
  };
  const atmosphere = {...ground, r: ground.r * ATMOSPHERE_RADIUS_RATIO};

  return (
    <TileCanvas tile={tile}>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          {...atmosphere}>
          {ATMOSPHERE_STOPS.map(({radiusRatio, color, opacity}) => (
            <Stop
              key={radiusRatio}
              offset={radiusRatio / ATMOSPHERE_RADIUS_RATIO}
              stopColor={color}
              stopOpacity={opacity}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Circle {...ground} fill={baseColor} />
      {tile.shapes.map((shape, index) =>
        renderShape(shape, PATH_UNITS_PER_POINT, index),
      )}
      <Circle {...atmosphere} fill={`url(#${gradientId})`} />
    </TileCanvas>
  );
}
