import {dequal} from 'dequal';
import {memo} from 'react';
import {View} from 'react-native';

import {createCenteredRect, getRelativeRect} from '../geometry';
import type {PlacedLabel} from '../labels/listPlacements';
import {FadingView} from './FadingView';
import {getRectStyle} from './getRectStyle';
import {HaloText} from './HaloText';
import {HighlightLeader} from './HighlightLeader';
import {LabelSymbol} from './LabelSymbol';

interface Props {
  placed: PlacedLabel;
  isVisible: boolean;
}

export const Label = memo(function Label({placed, isVisible}: Props) {
  const {label, style, point, textBox, bounds} = placed;
  const symbolBox = createCenteredRect(point, style.symbolSize);
  return (
    <FadingView bounds={bounds} isVisible={isVisible}>
      {label.isHighlighted && <HighlightLeader placed={placed} />}
      {style.symbolSize > 0 && (
        <View style={getRectStyle(getRelativeRect(symbolBox, bounds))}>
          <LabelSymbol label={label} style={style} />
        </View>
      )}
      <HaloText placed={placed} box={getRelativeRect(textBox, bounds)} />
    </FadingView>
  );
}, dequal);
