import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp} from 'react-native-reanimated';
import {twJoin} from 'tailwind-merge';

import {colors} from '@/constants/colors';

const SHIFT_DURATION_MS = 150;
/** In points. Below the scroll view's threshold, so that the handle wins the touch. */
const ACTIVATION_DISTANCE = 1;

export interface RowDrag {
  fromIndex: number;
  toIndex: number;
}

interface Props {
  index: number;
  rowCount: number;
  /** The drag in progress in the list. */
  drag: RowDrag | null;
  onDragChange: (drag: RowDrag | null) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
  children: ReactNode;
}

/** The rows that a dragged row has passed move one row towards its start. */
function calculateRowShift(index: number, {fromIndex, toIndex}: RowDrag) {
  const isPassed =
    index >= Math.min(fromIndex, toIndex) &&
    index <= Math.max(fromIndex, toIndex);
  return isPassed ? Math.sign(fromIndex - toIndex) : 0;
}

/** A row with a drag handle, in a list whose rows have equal heights. */
export function DraggableRow({
  index,
  rowCount,
  drag,
  onDragChange,
  onMove,
  children,
}: Props) {
  const [height, setHeight] = useState(0);
  const [fractionalIndex, setFractionalIndex] = useState(index);
  const isDragged = drag?.fromIndex === index;
  const rowShift = drag ? calculateRowShift(index, drag) : 0;
  const offsetY = (isDragged ? fractionalIndex - index : rowShift) * height;

  function calculateIndex(translationY: number) {
    return clamp(index + translationY / height, 0, rowCount - 1);
  }

  const panGesture = Gesture.Pan()
    .withTestId(`drag-row-${index}`)
    .runOnJS(true)
    .minDistance(ACTIVATION_DISTANCE)
    .onUpdate(({translationY}) => {
      const nextIndex = calculateIndex(translationY);
      setFractionalIndex(nextIndex);
      if (Math.round(nextIndex) !== drag?.toIndex) {
        onDragChange({fromIndex: index, toIndex: Math.round(nextIndex)});
      }
    })
    .onEnd(({translationY}, isCompleted) => {
      onDragChange(null);
      if (isCompleted) {
        onMove(index, Math.round(calculateIndex(translationY)));
      }
    });

  return (
    <Animated.View
      style={{
        zIndex: isDragged ? 1 : 0,
        transform: [{translateY: offsetY}],
        transitionProperty: 'transform',
        transitionDuration: drag && !isDragged ? SHIFT_DURATION_MS : 0,
      }}>
      <View
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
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
