import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { useAnnouncement, useIsLargeText } from '@/hooks/accessibility';
import { useBack } from '@/hooks/app';
import { useSelectedCount, type Selection } from '@/hooks/media';
import { styles } from './styles';

interface SelectionHeaderProps<T> {
  selection: Selection<T>;
  /** The items that Select all adds. */
  items: readonly T[];
}

/** Replaces a screen's `TopBar` during selection. Back then clears the selection. */
export function SelectionHeader<T>({ selection, items }: SelectionHeaderProps<T>) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const countText = t('media.selected', { count: useSelectedCount(selection) });
  useAnnouncement(countText);
  useBack(true, selection.clear);

  const selectAllProps = {
    label: t('media.selectAll'),
    disabled: items.length === 0,
    onPress: () => selection.add(items),
  };

  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('media.stopSelecting')} onPress={selection.clear} />
      <Label role="heading" variant="heading" maxFontSizeMultiplier={1.3} style={styles.count}>
        {countText}
      </Label>
      {isLargeText ? (
        <IconButton icon="checkmark-done-outline" {...selectAllProps} />
      ) : (
        <Button compact variant="quiet" {...selectAllProps} style={styles.selectAll} />
      )}
    </View>
  );
}
