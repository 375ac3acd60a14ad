import type { ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';
import { useApp } from '@/hooks/app';
import type { MediaFile } from '@/models/media';

// expo-image caches a content URI by the URI alone. This map has the memory cache's lifetime, and
// a different size identifies a file that has grown or been edited since it was cached.
const cachedSizeByUri = new Map<string, number>();

function getCachePolicy(file: MediaFile, transient: boolean): ImageProps['cachePolicy'] {
  const cachedSize = cachedSizeByUri.get(file.uri);
  if (cachedSize !== undefined && cachedSize !== file.size) return 'none';
  // A disk entry outlives an edit or a delete, so only slow video frames get one.
  return file.kind === 'video' && !transient ? 'memory-disk' : 'memory';
}

/** Props that load a photo or a video frame. A `transient` file is never cached on disk. */
export function useImageProps(file: MediaFile, transient = false) {
  const { display } = useApp().ports;
  const { uri, size } = file;
  const version = `${size}:${uri}`;
  const cachePolicy = getCachePolicy(file, transient);
  const [failedVersion, setFailedVersion] = useState<string | null>(null);

  useEffect(() => {
    if (!cachedSizeByUri.has(uri)) cachedSizeByUri.set(uri, size);
  }, [uri, size]);

  return {
    failed: failedVersion === version,
    /** Remounts the image of a changed file: the native view reloads only for a new URI. */
    imageKey: cachePolicy === 'none' ? version : 'cached',
    imageProps: {
      source: { uri: display.imageSource(uri) },
      recyclingKey: version,
      cachePolicy,
      accessibilityLabel: '',
      draggable: false,
    },
    onError: () => setFailedVersion(version),
  };
}
