import {dequal} from 'dequal';
import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';

import {Text} from '@/components/Text';
import {colors} from '@/constants/colors';
import {FadingView} from '@/features/map/components/FadingView';
import {getRectStyle} from '@/features/map/components/getRectStyle';
import {createCenteredRect, measureDistance} from '@/features/map/geometry';
import {LINE_HEIGHT_EM} from '@/features/map/labels/listPlacements';
import type {EndpointTag} from '@/features/map/labels/listCandidateTags';
import {ENDPOINT_MARKER_SIZE_PT} from '@/features/map/markerSizes';

const RING_WIDTH_PT = 3;
const IDENT_SIZE_EM = 0.85;
const ACCENT_COLORS = {
  origin: colors.display.highlight,
  destination: colors.white,
};

interface Props {
  tag: EndpointTag;
  isTagVisible: boolean;
}

export const EndpointMarker = memo(function EndpointMarker({
  tag: {role, lines, ident, fontSize, point, leaderEnd, box},
  isTagVisible,
}: Props) {
  const accentColor = ACCENT_COLORS[role];
  const size = 2 * Math.ceil(measureDistance(point, leaderEnd));
  const lineHeight = fontSize * LINE_HEIGHT_EM;
  const text = lines.join('\n');
  const radius = ENDPOINT_MARKER_SIZE_PT / 2;

  return (
    <>
      <View style={getRectStyle(createCenteredRect(point, size))}>
        <Svg
          width={size}
          height={size}
          viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
          {isTagVisible && (
            <Line
              x2={leaderEnd.x - point.x}
              y2={leaderEnd.y - point.y}
              stroke={accentColor}
              strokeWidth={1.5}
            />
          )}
          <Circle r={radius + 1} fill={colors.display.background} />
          <Circle
            r={radius - RING_WIDTH_PT / 2}
            fill="none"
            stroke={accentColor}
            strokeWidth={RING_WIDTH_PT}
          />
        </Svg>
      </View>
      <FadingView bounds={box} isVisible={isTagVisible}>
        <View
          className="flex-1 justify-center rounded-[10px] border bg-display-background"
          style={{borderColor: accentColor}}>
          <Text
            allowFontScaling={false}
            className="text-center font-semibold text-white"
            style={{fontSize, lineHeight}}>
            {ident ? text.slice(0, -ident.length) : text}
            {ident !== null && (
              <Text
                allowFontScaling={false}
                className="font-medium text-display-caption"
                style={{fontSize: fontSize * IDENT_SIZE_EM, lineHeight}}>
                {ident}
              </Text>
            )}
          </Text>
        </View>
      </FadingView>
    </>
  );
}, dequal);
