import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const PAGE_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };
const ACTIVATION_DISTANCE = 12;
const OVERSCROLL_PAGES = 0.08;
const THRESHOLD_PAGES = 0.35;
const VELOCITY_PROJECTION_SECONDS = 0.2;

interface PagingOptions {
  pageOffset: number;
  /** The distance from one page to the next; negative in a right-to-left layout. */
  stride: number;
  hasPrevious: boolean;
  hasNext: boolean;
  enabled: boolean;
  onPageChange(step: number): void;
}

/** The horizontal swipe, and the animated `position` in pages. */
export function usePaging(options: PagingOptions) {
  const { pageOffset, stride, hasPrevious, hasNext, enabled, onPageChange } = options;
  const position = useSharedValue(pageOffset);
  useEffect(() => position.set(withTiming(pageOffset, PAGE_ANIMATION)), [position, pageOffset]);

  const minPosition = pageOffset - (hasPrevious ? 1 : OVERSCROLL_PAGES);
  const maxPosition = pageOffset + (hasNext ? 1 : OVERSCROLL_PAGES);

  const gesture = Gesture.Pan()
    .enabled(enabled)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      'worklet';
      position.set(clamp(position.get() - changeX / stride, minPosition, maxPosition));
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      'worklet';
      const projectedPages = -(translationX + velocityX * VELOCITY_PROJECTION_SECONDS) / stride;
      let step = 0;
      if (completed && hasNext && projectedPages > THRESHOLD_PAGES) step = 1;
      if (completed && hasPrevious && projectedPages < -THRESHOLD_PAGES) step = -1;
      // Started on the UI thread, so the page keeps moving while JavaScript creates a player.
      position.set(withTiming(pageOffset + step, PAGE_ANIMATION));
      if (step !== 0) scheduleOnRN(onPageChange, step);
    });

  return { position, gesture };
}
