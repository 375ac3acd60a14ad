import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { useFormats } from '@/hooks/language';
import { mediaKindSchema, type MediaKind } from '@/models/media';
import { useStyleSheet } from './styles';

interface KindTabsProps {
  value: MediaKind;
  counts: Record<MediaKind, number>;
  onChange(kind: MediaKind): void;
}

export function KindTabs({ value, counts, onChange }: KindTabsProps) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const formats = useFormats();

  return (
    <View role="tablist" aria-label={t('statuses.kinds')} style={styles.tabs}>
      {mediaKindSchema.options.map((kind) => {
        const active = kind === value;
        const name = t(`statuses.kind.${kind}`);
        const count = formats.number(counts[kind]);
        return (
          <Tappable
            key={kind}
            role="tab"
            aria-label={`${name} ${count}`}
            aria-selected={active}
            onPress={() => onChange(kind)}
            style={styles.tab}
          >
            <Label variant="smallStrong" tone={active ? 'ink' : 'inkSoft'}>
              {name}
            </Label>
            <Label variant="small" tone="inkSoft">
              {count}
            </Label>
            {active && <View style={styles.underline} />}
          </Tappable>
        );
      })}
    </View>
  );
}
