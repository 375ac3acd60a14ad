import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Label } from '@/components/Label';
import { SOURCES } from '@/constants/sources';
import { useFormats } from '@/hooks/language';
import { useRefusalText } from '@/hooks/links';
import type { DownloadOffer, LinkCheck } from '@/models/link';
import { hostOf } from '@/models/linkAddress';
import { styles } from './styles';

function Detail({ children }: { children: ReactNode }) {
  return (
    <Label variant="small" tone="inkSoft">
      {children}
    </Label>
  );
}

function FileCard({ url, source, file }: DownloadOffer) {
  const { t } = useTranslation();
  const formats = useFormats();
  const size = file.size === null ? t('link.sizeUnknown') : formats.bytes(file.size);

  return (
    <Card style={styles.card}>
      <IconTile icon={file.mime.startsWith('video/') ? 'film-outline' : 'image-outline'} />
      <View style={styles.text}>
        <Label variant="bodyStrong" numberOfLines={3}>
          {file.fileName}
        </Label>
        <Detail>{t('link.details', { type: file.mime, size })}</Detail>
        <Detail>{source === 'web' ? hostOf(url) : SOURCES[source].name}</Detail>
      </View>
      <Icon name="checkmark-circle" tone="good" />
    </Card>
  );
}

/** What Check found. An invalid link's own message is the field's error. */
export function LinkVerdict({ check }: { check: LinkCheck }) {
  const { t } = useTranslation();
  const refusalText = useRefusalText();

  if (check.available) return <FileCard {...check.offer} />;
  if (check.reason === 'web-page') return <Detail>{t('link.webPageAdvice')}</Detail>;
  if (check.kind === 'invalid') return null;
  return (
    <Card style={styles.card}>
      <IconTile icon="lock-closed-outline" tone="inkSoft" />
      <View style={styles.text}>
        <Label variant="bodyStrong">
          {t('link.platformLink', { platform: SOURCES[check.kind].name })}
        </Label>
        <Detail>{refusalText(check)}</Detail>
      </View>
    </Card>
  );
}
