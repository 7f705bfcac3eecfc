import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;
const LONG_PRESS_MS = 200;

interface ScrubAreaProps extends PropsWithChildren {
  /** Receives the finger's distance from the left edge. */
  onScrub: (x: number) => void;
  onScrubEnd: () => void;
}

/** Follows a finger that moves sideways or is held still. A vertical drag is left to the scroll view around it. */
export function ScrubArea({ onScrub, onScrubEnd, children }: ScrubAreaProps): ReactElement {
  function createScrubGesture(): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .onStart(({ x }) => onScrub(x))
      .onUpdate(({ x }) => onScrub(x))
      .onEnd(() => onScrubEnd());
  }

  const gesture = Gesture.Race(
    createScrubGesture()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
    createScrubGesture().activateAfterLongPress(LONG_PRESS_MS),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
