import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { SPACE } from '@/constants/theme';
import { useDirection } from '@/hooks/language';
import { useDismissGesture, useMeasuredSize, usePaging, type Playback } from '@/hooks/media';
import type { MediaFile } from '@/models/media';
import { MediaPage } from './MediaPage';
import { styles } from './styles';

interface SlideProps {
  pageOffset: number;
  position: SharedValue<number>;
  stride: number;
  isCurrent: boolean;
  children: ReactNode;
}

function Slide({ pageOffset, position, stride, isCurrent, children }: SlideProps) {
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageOffset - position.get()) * stride }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.fill, translation]}>
      {children}
    </Animated.View>
  );
}

interface PagerProps {
  /** The previous, current and next page, with a `step` of -1, 0 and 1. */
  pages: { step: number; key: string; file: MediaFile }[];
  pageOffset: number;
  playback: Playback;
  transient?: boolean;
  onPageChange(step: number): void;
  onTap(): void;
  onDismiss(): void;
  /** Drawn over the pages. A swipe that starts on them still reaches the pager. */
  children: ReactNode;
}

// The zoom library's Gallery copies its whole list to the UI thread, and pages while zoomed.
export function Pager(props: PagerProps) {
  const { pages, pageOffset, playback, transient, onPageChange, onTap, onDismiss } = props;
  const [size, onLayout] = useMeasuredSize();
  const [zoomedKey, setZoomedKey] = useState<string | null>(null);
  const zoomed = pages.some(({ step, key }) => step === 0 && key === zoomedKey);
  const stride = ((size?.width ?? 0) + SPACE.md) * (useDirection() === 'rtl' ? -1 : 1);
  const dismissal = useDismissGesture(!zoomed, onDismiss);
  const paging = usePaging({
    pageOffset,
    stride,
    hasPrevious: pages.some(({ step }) => step < 0),
    hasNext: pages.some(({ step }) => step > 0),
    enabled: !zoomed,
    onPageChange,
  });

  return (
    <GestureDetector gesture={Gesture.Race(paging.gesture, dismissal.gesture)}>
      <View collapsable={false} onLayout={onLayout} style={styles.pager}>
        <Animated.View style={[styles.fill, dismissal.style]}>
          {size &&
            pages.map(({ step, key, file }) => (
              <Slide
                key={key}
                pageOffset={pageOffset + step}
                position={paging.position}
                stride={stride}
                isCurrent={step === 0}
              >
                <MediaPage
                  file={file}
                  frame={size}
                  transient={transient}
                  playback={step === 0 ? playback : null}
                  zoomed={step === 0 && zoomed}
                  onZoom={(isZoomed) => setZoomedKey(isZoomed ? key : null)}
                  onTap={onTap}
                />
              </Slide>
            ))}
        </Animated.View>
        {props.children}
      </View>
    </GestureDetector>
  );
}
