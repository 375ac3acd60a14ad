import { Image } from 'expo-image';
import { VideoView } from 'expo-video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { EmptyState } from '@/components/EmptyState';
import { usePicture, type Playback, type Size } from '@/hooks/media';
import type { MediaFile } from '@/models/media';
import { styles } from './styles';
import { Zoomable } from './Zoomable';

interface MediaPageProps {
  file: MediaFile;
  frame: Size;
  transient?: boolean;
  /** Null for the pages on either side, where a video is only its first frame. */
  playback: Playback | null;
  zoomed: boolean;
  onZoom(zoomed: boolean): void;
  onTap(): void;
}

export function MediaPage({ file, frame, transient, playback, ...zoom }: MediaPageProps) {
  const { t } = useTranslation();
  const picture = usePicture(file, transient);
  const [aspect, setAspect] = useState<number | null>(null);
  const video = file.kind === 'video' ? playback : null;
  const failed = file.kind === 'video' ? video?.failed : picture.failed;

  return (
    <Zoomable {...zoom} enabled={playback !== null && !failed}>
      {failed ? (
        <View role="alert" style={frame}>
          <EmptyState
            drawing="broken"
            title={t(`media.undecodable.${file.kind}`)}
            text={t('media.undecodable.why')}
          />
        </View>
      ) : (
        <View
          accessible
          role="img"
          aria-label={file.name}
          style={aspect ? fitContainer(aspect, frame) : frame}
        >
          {!picture.failed && (
            <Image
              {...picture.image}
              accessibilityLabel=""
              loading="eager"
              // In a box of its own shape, `fill` differs only in decoding all the detail that is safe.
              contentFit={zoom.zoomed && aspect ? 'fill' : 'contain'}
              onLoad={({ source }) => setAspect(source.width / source.height)}
              style={styles.fill}
            />
          )}
          {video && (
            // Only a texture can be moved and scaled with its page.
            <VideoView
              player={video.player}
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
