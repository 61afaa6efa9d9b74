import type {ViewStyle} from 'react-native';

import type {Rect} from '../geometry';

export function getRectStyle({x, y, width, height}: Rect): ViewStyle {
  return {position: 'absolute', left: x, top: y, width, height};
}
