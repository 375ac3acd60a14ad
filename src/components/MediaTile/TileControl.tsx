import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useApp } from '@/hooks/app';
import { useIsSelected, useIsSelecting } from '@/hooks/media';
import { useStyleSheet } from './styles';
import type { TileProps } from './types';

interface TileControlProps<T> extends TileProps<T> {
  label: string;
  children: ReactNode;
}

/** The only part of a tile that subscribes to `selection`, so `children` never re-render for it. */
export function TileControl<T>({
  item,
  layout,
  selection,
  onOpen,
  label,
  children,
}: TileControlProps<T>) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const { shell } = useApp().ports;
  const selecting = useIsSelecting(selection);
  const selected = useIsSelected(selection, item);
  const square = layout === 'grid';

  function toggle() {
    shell.vibrate('select');
    selection.toggle(item);
  }

  return (
    <Tappable
      testID="media-tile"
      aria-label={label}
      // On a button, Android reads `selected` and ARIA allows only `pressed`.
      accessibilityState={{ selected }}
      aria-pressed={selecting ? selected : undefined}
      accessibilityActions={[{ name: 'longpress', label: t('media.select') }]}
      onAccessibilityAction={toggle}
      onPress={() => (selecting ? toggle() : onOpen(item))}
      onLongPress={toggle}
      style={square ? styles.square : styles.row}
    >
      {children}
      {selected && square && <View style={styles.outlineGap} />}
      {selected && <View style={styles.outline} />}
      {selecting && (
        <View style={[styles.ring, square && styles.ringOverMedia, selected && styles.ringFilled]}>
          {selected && <Icon name="checkmark-sharp" size={16} tone="onAccent" />}
        </View>
      )}
    </Tappable>
  );
}
