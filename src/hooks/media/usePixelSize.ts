import { Image as ExpoImage } from 'expo-image';
import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { useApp } from '@/hooks/app';
import type { MediaFile } from '@/models/media';
import type { Size } from './useMeasuredSize';

// getSize parses the header. expo-image would decode the bitmap, 200 MB for 50 megapixels.
function readPhotoSize(uri: string): Promise<Size> {
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
  );
}

async function readVideoSize(uri: string, transient: boolean): Promise<Size> {
  const frame = await ExpoImage.loadAsync({ uri });
  const { width, height } = frame;
  frame.release();
  // loadAsync takes no cache policy, and no copy of a status may stay on disk.
  if (transient) await ExpoImage.clearDiskCache();
  return { width, height };
}

export function usePixelSize({ uri, kind }: MediaFile, transient: boolean) {
  const { display } = useApp().ports;
  const [size, setSize] = useState<Size | 'loading' | 'unknown'>('loading');

  useEffect(() => {
    const source = display.imageSource(uri);
    const request = kind === 'image' ? readPhotoSize(source) : readVideoSize(source, transient);
    request.then(setSize, () => setSize('unknown'));
  }, [display, uri, kind, transient]);

  return size;
}
