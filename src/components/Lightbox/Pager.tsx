import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { SPACE } from '@/constants/theme';
import { useDirection } from '@/hooks/language';
import { useMeasuredSize, usePaging, type Playback } from '@/hooks/media';
import type { MediaFile } from '@/models/media';
import { MediaPage } from './MediaPage';
import { styles } from './styles';

interface SlideProps {
  place: number;
  position: SharedValue<number>;
  stride: number;
  current: boolean;
  children: ReactNode;
}

function Slide({ place, position, stride, current, children }: SlideProps) {
  const shift = useAnimatedStyle(() => ({
    transform: [{ translateX: (place - position.get()) * stride }],
  }));
  return (
    <Animated.View aria-hidden={!current} style={[styles.fill, shift]}>
      {children}
    </Animated.View>
  );
}

interface PagerProps {
  /** The current page, at side 0, and its neighbours. */
  pages: { side: number; key: string; file: MediaFile }[];
  turns: number;
  playback: Playback;
  transient?: boolean;
  onTurn(by: number): void;
  onTap(): void;
}

// The zoom library's own gallery copies its whole list to the UI thread, and pages while zoomed.
export function Pager({ pages, turns, playback, transient, onTurn, onTap }: PagerProps) {
  const [size, onLayout] = useMeasuredSize();
  const [zoomedKey, setZoomedKey] = useState<string | null>(null);
  const zoomed = pages.some(({ side, key }) => side === 0 && key === zoomedKey);
  const stride = ((size?.width ?? 0) + SPACE.md) * (useDirection() === 'rtl' ? -1 : 1);
  const { position, swipe } = usePaging({
    turns,
    stride,
    hasPrevious: pages.some(({ side }) => side < 0),
    hasNext: pages.some(({ side }) => side > 0),
    enabled: !zoomed,
    onTurn,
  });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} onLayout={onLayout} style={styles.pager}>
        {size &&
          pages.map(({ side, key, file }) => (
            <Slide
              key={key}
              place={turns + side}
              position={position}
              stride={stride}
              current={side === 0}
            >
              <MediaPage
                file={file}
                frame={size}
                transient={transient}
                playback={side === 0 ? playback : null}
                zoomed={side === 0 && zoomed}
                onZoom={(isZoomed) => setZoomedKey(isZoomed ? key : null)}
                onTap={onTap}
              />
            </Slide>
          ))}
      </View>
    </GestureDetector>
  );
}
