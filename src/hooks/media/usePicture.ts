import { useState } from 'react';
import { useApp } from '@/hooks/app';
import type { MediaFile } from '@/models/media';

/** Image props for a photo or a video's frame. A `transient` one is cached in memory only. */
export function usePicture(file: MediaFile, transient = false) {
  const { display } = useApp().ports;
  // With the size in it, a file that was still being written is tried again once it has grown.
  const version = `${file.size}:${file.uri}`;
  const [failedVersion, setFailedVersion] = useState<string | null>(null);

  return {
    failed: failedVersion === version,
    image: {
      source: { uri: display.imageSource(file.uri) },
      recyclingKey: version,
      cachePolicy: transient ? 'memory' : 'memory-disk',
      draggable: false,
      onError: () => setFailedVersion(version),
    } as const,
  };
}
