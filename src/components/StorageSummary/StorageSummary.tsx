import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '@/components/Label';
import { useFormats } from '@/hooks/language';
import { useStorageUsage } from '@/hooks/library';
import { useStyleSheet } from './styles';
import { Total } from './Total';

/** What the app holds, as a stacked bar against the free space. */
export function StorageSummary() {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const formats = useFormats();
  const { loaded, totals, partialBytes, freeBytes } = useStorageUsage();
  const parts = [
    { name: 'image', ...totals.byKind.image },
    { name: 'video', ...totals.byKind.video },
    { name: 'partial', bytes: partialBytes },
    { name: 'free', bytes: freeBytes },
  ] as const;
  const whole = parts.reduce((sum, part) => sum + (part.bytes ?? 0), 0);

  return (
    <View style={styles.summary}>
      <View accessible>
        <Label variant="title">
          {loaded ? formats.bytes(totals.all.bytes + partialBytes) : t('common.loading')}
        </Label>
        <Label variant="small" tone="inkSoft">
          {t('storage.used')}
        </Label>
      </View>
      <View aria-hidden style={styles.bar}>
        {parts.map(({ name, bytes }) =>
          bytes ? (
            <View
              key={name}
              style={[styles.segment, styles[name], { flexGrow: (100 * bytes) / whole }]}
            />
          ) : null,
        )}
      </View>
      <View role="list" style={styles.legend}>
        {parts.map(({ name, ...amount }) => (
          <Total
            key={name}
            {...amount}
            name={t(`storage.part.${name}`)}
            swatch={<View style={[styles.swatch, styles[name]]} />}
          />
        ))}
      </View>
    </View>
  );
}
