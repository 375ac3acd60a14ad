import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useApp } from '@/hooks/app';
import type { Size } from './useMeasuredSize';

// An image view reports only the size it was scaled to, so the whole picture is decoded.
async function decodeSize(uri: string, transient: boolean): Promise<Size> {
  const image = await Image.loadAsync({ uri });
  const { width, height } = image;
  image.release();
  // That call takes no cache policy, and no copy of a status may outlive it.
  if (transient) await Image.clearDiskCache();
  return { width, height };
}

export function usePixelSize(uri: string, transient: boolean): Size | 'loading' | 'unknown' {
  const { display } = useApp().ports;
  const [size, setSize] = useState<Size | 'loading' | 'unknown'>('loading');
  useEffect(() => {
    decodeSize(display.imageSource(uri), transient).then(setSize, () => setSize('unknown'));
  }, [display, uri, transient]);
  return size;
}
