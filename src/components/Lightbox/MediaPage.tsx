import { Image, type ImageLoadEventData } from 'expo-image';
import { VideoView } from 'expo-video';
import { useState } from 'react';
import { View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useImageProps, type Playback, type Size } from '@/hooks/media';
import type { MediaFile } from '@/models/media';
import { DecodeFailure } from './DecodeFailure';
import { styles } from './styles';
import { Zoomable } from './Zoomable';

interface MediaPageProps {
  file: MediaFile;
  frame: Size;
  transient?: boolean;
  /** Null for the adjacent pages, which show a video as a still frame. */
  playback: Playback | null;
  zoomed: boolean;
  onZoom(zoomed: boolean): void;
  onTap(): void;
}

export function MediaPage({ file, frame, transient, playback, ...zoom }: MediaPageProps) {
  const { imageProps, onError, failed: imageFailed } = useImageProps(file, transient);
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const isVideo = file.kind === 'video';
  const failed = isVideo ? playback?.failed : imageFailed;

  // Only the first load counts: a resize reloads the image, and its rounded size could resize again.
  function handleLoad({ source }: ImageLoadEventData) {
    setAspectRatio((previous) => previous ?? source.width / source.height);
  }

  return (
    <Zoomable {...zoom} enabled={playback !== null && !failed}>
      {failed ? (
        <DecodeFailure kind={file.kind} frame={frame} isCurrent={playback !== null} />
      ) : (
        <View
          accessible
          role="img"
          aria-label={file.name}
          style={[styles.media, aspectRatio ? fitContainer(aspectRatio, frame) : frame]}
        >
          {!imageFailed && (
            <Image
              {...imageProps}
              loading="eager"
              contentFit="contain"
              onLoad={handleLoad}
              onError={onError}
              style={styles.fill}
            />
          )}
          {zoom.zoomed && !isVideo && (
            // `contain` decodes at screen size and `fill` at full size. Android does not decode
            // again when `contentFit` changes, so the full size needs its own view.
            <Image {...imageProps} cachePolicy="none" contentFit="fill" style={styles.fill} />
          )}
          {isVideo && playback && (
            // A SurfaceView would not follow the page's translation and scale.
            <VideoView
              player={playback.player}
              surfaceType="textureView"
              contentFit="contain"
              nativeControls={false}
              playsInline
              style={styles.video}
            />
          )}
        </View>
      )}
    </Zoomable>
  );
}
