import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {twJoin} from 'tailwind-merge';

import {colors} from '@/constants/colors';

import type {RowDrag} from '../calculateRowDrag';

const SHIFT_DURATION_MS = 150;
/** In points. Below the scroll view's threshold, so that the handle wins the touch. */
const ACTIVATION_DISTANCE = 1;

interface Props {
  index: number;
  /** The drag in progress in the list. */
  drag: RowDrag | null;
  onHeightChange: (height: number) => void;
  onDrag: (translationY: number) => void;
  onDragEnd: (translationY: number, isCompleted: boolean) => void;
  children: ReactNode;
}

export function DraggableRow({
  index,
  drag,
  onHeightChange,
  onDrag,
  onDragEnd,
  children,
}: Props) {
  const isDragged = drag?.fromIndex === index;
  const panGesture = Gesture.Pan()
    .withTestId(`drag-row-${index}`)
    .runOnJS(true)
    .minDistance(ACTIVATION_DISTANCE)
    .onUpdate(({translationY}) => onDrag(translationY))
    .onEnd(({translationY}, isCompleted) =>
      onDragEnd(translationY, isCompleted),
    );

  return (
    <Animated.View
      style={{
        zIndex: isDragged ? 1 : 0,
        transform: [{translateY: drag?.offsets[index] ?? 0}],
        transitionProperty: 'transform',
        transitionDuration: drag && !isDragged ? SHIFT_DURATION_MS : 0,
      }}>
      <View
        onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
        className={twJoin(
          'flex-row items-center rounded-xl pl-1 pr-5',
          isDragged ? 'bg-primary-tint' : 'bg-white',
        )}>
        <GestureDetector gesture={panGesture}>
          <View
            collapsable={false}
            className="w-11 items-center justify-center self-stretch">
            <GripVertical size={20} color={colors.gray[500]} />
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}
