import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  ResumableZoom,
  type CommonZoomState,
  type ResumableZoomRefType,
  type Vector,
} from 'react-native-zoom-toolkit';
import { HOUR_MS } from '@/constants/limits';
import { useTaps } from '@/hooks/media';
import { styles } from './styles';

const PINCH_LIMIT = 5;
const DOUBLE_TAP_SCALE = 3;
const ZOOMED_FROM = 1.01;

interface ZoomableProps {
  enabled: boolean;
  zoomed: boolean;
  onZoom(zoomed: boolean): void;
  onTap(): void;
  children: ReactElement;
}

/** Keeps the tapped point under the finger. */
function zoomInAt(zoom: ResumableZoomRefType, { x, y }: Vector<number>) {
  const { width, height } = zoom.getState().containerSize;
  const growth = DOUBLE_TAP_SCALE - 1;
  zoom.setTransformState(
    {
      scale: DOUBLE_TAP_SCALE,
      translateX: (width / 2 - x) * growth,
      translateY: (height / 2 - y) * growth,
    },
    true,
  );
}

export function Zoomable({ enabled, zoomed, onZoom, onTap, children }: ZoomableProps) {
  const zoom = useRef<ResumableZoomRefType>(null);
  const scale = useSharedValue(1);

  const follow = (state: CommonZoomState<number>) => {
    'worklet';
    scale.set(state.scale);
  };
  useAnimatedReaction(
    () => scale.get() > ZOOMED_FROM,
    (isZoomed, wasZoomed) => {
      if (isZoomed !== (wasZoomed ?? false)) scheduleOnRN(onZoom, isZoomed);
    },
  );

  useEffect(() => {
    if (!enabled) zoom.current?.reset(false);
  }, [enabled]);

  function toggleZoom(point: Vector<number>) {
    if (!zoom.current) return;
    if (zoomed) zoom.current.reset(true);
    else zoomInAt(zoom.current, point);
  }

  // The library's own double tap always goes to the largest scale.
  const taps = useTaps(onTap, enabled ? toggleZoom : undefined);

  return (
    <GestureDetector gesture={taps}>
      <View collapsable={false} style={styles.pager}>
        <ResumableZoom
          ref={zoom}
          extendGestures
          maxScale={PINCH_LIMIT}
          scaleMode="clamp"
          tapsEnabled={false}
          pinchEnabled={enabled}
          panEnabled={zoomed}
          // It cannot be turned off, and would cancel a swipe that begins with a pause.
          longPressDuration={HOUR_MS}
          onUpdate={follow}
        >
          {children}
        </ResumableZoom>
      </View>
    </GestureDetector>
  );
}
