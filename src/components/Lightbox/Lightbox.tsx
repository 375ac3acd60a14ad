import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { LOOKS } from '@/constants/theme';
import { useCursor } from '@/hooks/media';
import { LookContext } from '@/providers/LookContext';
import { LightboxContent } from './LightboxContent';
import { styles } from './styles';
import type { LightboxProps } from './types';

/** A full-screen viewer, dark in both themes. It calls `onClose` when `items` becomes empty. */
export function Lightbox<T>(props: LightboxProps<T>) {
  const { item, removedKey, ...cursor } = useCursor(props.items, props.getKey, props.initialKey);
  const isEmpty = item === undefined;

  const reportRemoval = useEffectEvent(() => props.onCurrentItemRemoved?.());
  useEffect(() => {
    if (removedKey !== null) reportRemoval();
  }, [removedKey]);

  const closeViewer = useEffectEvent(() => props.onClose());
  useEffect(() => {
    if (isEmpty) closeViewer();
  }, [isEmpty]);

  return (
    <LookContext value={LOOKS.dark}>
      <StatusBar style="light" />
      <View testID="media-viewer" style={styles.viewer}>
        {!isEmpty && <LightboxContent {...props} {...cursor} item={item} />}
      </View>
    </LookContext>
  );
}
