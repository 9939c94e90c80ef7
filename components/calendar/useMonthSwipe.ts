import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 56;
const FADE_OUT_DISTANCE = 240;

/** Lets a horizontal drag move the month grid and change the month. */
export function useMonthSwipe(onMonthChange: (monthCount: number) => void) {
  const offset = useSharedValue(0);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= COMMIT_DISTANCE) {
        scheduleOnRN(onMonthChange, translationX < 0 ? 1 : -1);
        // The new month slides in from the opposite side.
        offset.set(-translationX);
      }
      offset.set(withTiming(0));
    });

  const swipeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_OUT_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  return { swipeGesture, swipeStyle };
}
