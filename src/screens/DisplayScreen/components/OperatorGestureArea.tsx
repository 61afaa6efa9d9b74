import {useMemo, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

const LONG_PRESS_DURATION_MS = 800;
/** Points. A finger drifts in turbulence. */
const LONG_PRESS_MAX_DISTANCE = 40;

/** Calls `onActivate` on a long press, or through a button that only screen readers can press. */
export function OperatorGestureArea({
  onActivate,
  children,
}: PropsWithChildren<{onActivate: () => void}>) {
  const {t} = useTranslation();
  const longPress = useMemo(
    () =>
      Gesture.LongPress()
        .minDuration(LONG_PRESS_DURATION_MS)
        .maxDistance(LONG_PRESS_MAX_DISTANCE)
        .runOnJS(true)
        .onStart(onActivate)
        .withTestId('operator-long-press'),
    [onActivate],
  );

  return (
    <GestureDetector gesture={longPress}>
      <View collapsable={false} className="flex-1">
        {children}
        <View
          accessible
          role="button"
          aria-label={t('display.menu.title')}
          accessibilityActions={[{name: 'activate'}]}
          onAccessibilityAction={onActivate}
          onAccessibilityTap={onActivate}
          className="absolute left-0 top-1/2 h-11 w-11"
        />
      </View>
    </GestureDetector>
  );
}
