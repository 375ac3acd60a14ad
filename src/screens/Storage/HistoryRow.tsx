import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/IconTile';
import { Label } from '@/components/Label';
import { MediaName } from '@/components/MediaName';
import { useFailureText } from '@/hooks/downloads';
import { useFormats } from '@/hooks/language';
import type { HistoryEntry } from '@/models/history';
import { styles } from './styles';

const RESULT_ICONS = {
  done: { icon: 'checkmark', tone: 'good' },
  failed: { icon: 'alert-circle-outline', tone: 'bad' },
  cancelled: { icon: 'close', tone: 'inkSoft' },
  unavailable: { icon: 'ban-outline', tone: 'accentInk' },
} as const;

export function HistoryRow({
  entry: { displayName, result, reason, at },
}: {
  entry: HistoryEntry;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const getFailureText = useFailureText();
  return (
    <View accessible testID="history-entry" style={styles.entry}>
      <IconTile {...RESULT_ICONS[result]} />
      <View style={styles.entryText}>
        <MediaName>{displayName}</MediaName>
        <View style={styles.outcome}>
          <Label variant="captionStrong" tone={RESULT_ICONS[result].tone}>
            {t(`storage.result.${result}`)}
          </Label>
          <Label variant="caption" tone="inkSoft">
            {formats.dateTime(at)}
          </Label>
        </View>
        {reason && (
          <Label variant="caption" tone="inkSoft">
            {getFailureText(reason)}
          </Label>
        )}
      </View>
    </View>
  );
}
