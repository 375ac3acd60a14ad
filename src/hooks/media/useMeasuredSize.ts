import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, null until it is laid out. A hidden view keeps the size it had. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size | null>(null);

  function onLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0) setSize({ width, height });
  }

  return [size, onLayout] as const;
}
