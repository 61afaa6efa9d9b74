import {View} from 'react-native';
import Svg, {G, Text} from 'react-native-svg';

import {expandRect, type Rect} from '../geometry';
import {LINE_HEIGHT_EM, type PlacedLabel} from '../labels/listPlacements';
import {getRectStyle} from './getRectStyle';

const HALO_WIDTH_EM = 0.27;
/** Room for the halo, accents and italic overhang. */
const PADDING_PT = 4;
/** From the top of a line, which centres Inter's capitals in it. */
const BASELINE_EM = 0.96;
const ANCHOR_FRACTIONS = {start: 0, middle: 0.5, end: 1};

interface Props {
  placed: PlacedLabel;
  /** `placed.textBox` in the parent's coordinates. */
  box: Rect;
}

export function HaloText({placed, box}: Props) {
  const {lines, style, textAnchor, angleDeg} = placed;
  const canvas = expandRect(box, PADDING_PT);
  const text = lines.map((line, index) => (
    <Text
      key={index}
      x={PADDING_PT + ANCHOR_FRACTIONS[textAnchor] * box.width}
      y={PADDING_PT + (index * LINE_HEIGHT_EM + BASELINE_EM) * style.fontSize}
      fontFamily={style.fontFamily}
      fontSize={style.fontSize}
      letterSpacing={style.letterSpacing}
      textAnchor={textAnchor}>
      {line}
    </Text>
  ));

  return (
    <View
      style={[getRectStyle(canvas), {transform: [{rotate: `${angleDeg}deg`}]}]}>
      <Svg width={canvas.width} height={canvas.height}>
        {/* react-native-svg has no paint order, so the halo is a second copy. */}
        <G
          fill="none"
          stroke={style.haloColor}
          strokeOpacity={style.haloOpacity}
          strokeWidth={HALO_WIDTH_EM * style.fontSize}
          strokeLinejoin="round">
          {text}
        </G>
        <G fill={style.color}>{text}</G>
      </Svg>
    </View>
  );
}
