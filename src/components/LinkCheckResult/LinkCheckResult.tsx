import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Label } from '@/components/Label';
import { SOURCES } from '@/constants/sources';
import { useAnnouncement, useIsLargeText } from '@/hooks/accessibility';
import { useFormats } from '@/hooks/language';
import { useRefusalText } from '@/hooks/links';
import type { DownloadOffer, LinkCheck } from '@/models/link';
import { hostOf } from '@/models/linkAddress';
import { styles } from './styles';

interface ResultCardProps {
  icon: IconName;
  title: string;
  details: string[];
  available: boolean;
}

function ResultCard({ icon, title, details, available }: ResultCardProps) {
  const isLargeText = useIsLargeText();
  useAnnouncement([title, ...details].join(', '));

  return (
    <Card accessible style={styles.card}>
      {!isLargeText && <IconTile icon={icon} tone={available ? 'accentInk' : 'inkSoft'} />}
      <View style={styles.text}>
        <Label variant="bodyStrong" numberOfLines={3}>
          {title}
        </Label>
        {details.map((detail) => (
          <Label key={detail} variant="small" tone="inkSoft">
            {detail}
          </Label>
        ))}
      </View>
      {available && <Icon name="checkmark-circle" tone="good" />}
    </Card>
  );
}

function FileCard({ url, source, file }: DownloadOffer) {
  const { t } = useTranslation();
  const formats = useFormats();
  const size = file.size === null ? t('link.sizeUnknown') : formats.bytes(file.size);
  const origin = source === 'web' ? hostOf(url) : SOURCES[source].name;

  return (
    <ResultCard
      available
      icon={file.mime.startsWith('video/') ? 'film-outline' : 'image-outline'}
      title={file.fileName}
      details={[t('link.details', { type: file.mime, size }), origin]}
    />
  );
}

/** Shows the result of Check. An invalid link's message is shown as the field's error instead. */
export function LinkCheckResult({ check }: { check: LinkCheck }) {
  const { t } = useTranslation();
  const getRefusalText = useRefusalText();

  if (check.available) return <FileCard {...check.offer} />;
  if (check.kind === 'invalid') return null;
  return (
    <ResultCard
      available={false}
      icon="lock-closed-outline"
      title={t('link.platformLink', { platform: SOURCES[check.kind].name })}
      details={[getRefusalText(check)]}
    />
  );
}
