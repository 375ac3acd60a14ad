import Slider from '@react-native-community/slider';
import { useEventListener } from 'expo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { SECOND_MS } from '@/constants/limits';
import { LEFT_TO_RIGHT } from '@/constants/theme';
import { useFormats } from '@/hooks/language';
import type { Playback } from '@/hooks/media';
import { useLook } from '@/hooks/theme';
import { styles } from './styles';

interface VideoControlsProps {
  playback: Playback;
  visible: boolean;
}

/** A video's timeline runs from left to right in every language. */
export function VideoControls({ playback, visible }: VideoControlsProps) {
  const { playing, muted } = playback;
  const { t } = useTranslation();
  return (
    <View style={[styles.transport, LEFT_TO_RIGHT]}>
      <IconButton
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'media.pause' : 'media.play')}
        onPress={playback.togglePlaying}
      />
      <Scrubber playback={playback} visible={visible} />
      <IconButton
        icon={muted ? 'volume-mute-outline' : 'volume-high-outline'}
        label={t(muted ? 'media.unmute' : 'media.mute')}
        onPress={playback.toggleMuted}
      />
    </View>
  );
}

function Scrubber({ playback, visible }: VideoControlsProps) {
  const { player, durationMs } = playback;
  const { t } = useTranslation();
  const { colors } = useLook();
  const formats = useFormats();
  // From the event, because on Android reading `player.currentTime` blocks on the main thread.
  const [positionMs, setPositionMs] = useState(0);
  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    setPositionMs(currentTime * SECOND_MS),
  );
  const fraction = durationMs > 0 ? Math.min(1, positionMs / durationMs) : 0;

  return (
    <>
      <Label variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.time}>
        {formats.duration(positionMs)}
      </Label>
      <Slider
        // The native slider ignores aria-label.
        accessibilityLabel={t('media.scrubber')}
        aria-valuenow={Math.round(fraction * 100)}
        value={fraction}
        disabled={durationMs === 0}
        onSlidingStart={playback.startScrubbing}
        onValueChange={(value) => playback.seekTo(value * durationMs)}
        onSlidingComplete={playback.stopScrubbing}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.inkSoft}
        thumbTintColor={colors.accent}
        // The native slider handles a touch even when a JavaScript responder has captured it.
        style={[styles.slider, !visible && styles.touchDisabled]}
      />
      <Label variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.time}>
        {formats.duration(durationMs)}
      </Label>
    </>
  );
}
