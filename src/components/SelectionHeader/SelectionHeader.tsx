import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { useBack } from '@/hooks/app';
import { useSelectedCount, type Selection } from '@/hooks/media';
import { styles } from './styles';

interface SelectionHeaderProps<T> {
  selection: Selection<T>;
  /** What Select all adds. */
  items: readonly T[];
}

/** Takes the place of a screen's title while selecting. Back then clears the selection. */
export function SelectionHeader<T>({ selection, items }: SelectionHeaderProps<T>) {
  const { t } = useTranslation();
  const count = useSelectedCount(selection);
  useBack(true, selection.clear);

  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('media.stopSelecting')} onPress={selection.clear} />
      <Label
        role="heading"
        aria-live="polite"
        variant="heading"
        maxFontSizeMultiplier={1.3}
        style={styles.count}
      >
        {t('media.selected', { count })}
      </Label>
      <Button
        compact
        variant="quiet"
        label={t('media.selectAll')}
        disabled={items.length === 0}
        onPress={() => selection.add(items)}
        style={styles.all}
      />
    </View>
  );
}
