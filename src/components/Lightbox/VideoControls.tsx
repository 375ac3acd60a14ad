import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { useFormats } from '@/hooks/language';
import { usePlaybackPosition, type Playback } from '@/hooks/media';
import { useLook } from '@/hooks/theme';
import { styles } from './styles';

// A video runs from left to right in every language.
const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

export function VideoControls({ playback }: { playback: Playback }) {
  const { playing, muted } = playback;
  const { t } = useTranslation();
  return (
    <View style={[styles.transport, LEFT_TO_RIGHT]}>
      <IconButton
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'media.pause' : 'media.play')}
        onPress={playback.togglePlaying}
      />
      <Scrubber playback={playback} />
      <IconButton
        icon={muted ? 'volume-mute-outline' : 'volume-high-outline'}
        label={t(muted ? 'media.unmute' : 'media.mute')}
        onPress={playback.toggleMuted}
      />
    </View>
  );
}

function Scrubber({ playback: { player, durationMs, seek } }: { playback: Playback }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const formats = useFormats();
  const positionMs = usePlaybackPosition(player);
  const fraction = durationMs > 0 ? Math.min(1, positionMs / durationMs) : 0;

  return (
    <>
      <Label variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.time}>
        {formats.duration(positionMs)}
      </Label>
      <Slider
        aria-label={t('media.scrubber')}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={formats.duration(positionMs)}
        value={fraction}
        disabled={durationMs === 0}
        onValueChange={(value) => seek(value * durationMs)}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.inkSoft}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <Label variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.time}>
        {formats.duration(durationMs)}
      </Label>
    </>
  );
}
