import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '@/components/Label';
import { useFormats } from '@/hooks/language';
import { useStyleSheet } from './styles';

interface TotalProps {
  name: string;
  bytes: number | null;
  count?: number;
  swatch?: ReactNode;
}

export function Total({ name, bytes, count, swatch }: TotalProps) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const formats = useFormats();
  return (
    <View accessible role="listitem" style={styles.entry}>
      {swatch}
      <View style={styles.name}>
        <Label variant="small">{name}</Label>
        {count ? (
          <Label variant="small" tone="inkSoft">
            {t('storage.files', { count })}
          </Label>
        ) : null}
      </View>
      {bytes !== null && <Label variant="smallStrong">{formats.bytes(bytes)}</Label>}
    </View>
  );
}
