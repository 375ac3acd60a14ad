import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Thumbnail } from '@/components/Thumbnail';
import { OVER_MEDIA } from '@/constants/theme';
import { useFormats } from '@/hooks/language';
import { useStyleSheet } from './styles';
import type { TileFacts } from './types';

function Stamp({ icon, text }: { icon?: IconName; text?: string }) {
  const styles = useStyleSheet();
  return (
    <View style={styles.stamp}>
      {icon && <Icon name={icon} size={11} color={OVER_MEDIA.ink} />}
      {text ? (
        <Label
          variant="captionStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.stampText}
        >
          {text}
        </Label>
      ) : null}
    </View>
  );
}

export function SquareBody({ file, transient, saved, favourite, durationMs, caption }: TileFacts) {
  const styles = useStyleSheet();
  const formats = useFormats();
  const isVideo = file.kind === 'video';
  // Beside the play icon, an age such as "4 min" would read as the video's duration.
  const captionIcon = isVideo ? 'time-outline' : undefined;
  return (
    <>
      <Thumbnail file={file} transient={transient} />
      {saved && (
        <View testID="saved-badge" style={[styles.badge, styles.savedBadge]}>
          <Icon name="checkmark-done" size={15} color={OVER_MEDIA.ink} />
        </View>
      )}
      {favourite && (
        <View style={styles.badge}>
          <Icon name="heart" size={14} tone="accent" />
        </View>
      )}
      <View style={styles.stamps}>
        {caption ? <Stamp icon={captionIcon} text={caption} /> : null}
        {isVideo && (
          <Stamp icon="play" text={durationMs ? formats.duration(durationMs) : undefined} />
        )}
      </View>
    </>
  );
}
