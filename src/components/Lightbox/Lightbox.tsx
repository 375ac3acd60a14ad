import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { LOOKS } from '@/constants/theme';
import { useCursor } from '@/hooks/media';
import { LookContext } from '@/providers/LookContext';
import { Stage } from './Stage';
import { styles } from './styles';
import type { LightboxProps } from './types';

/** A whole screen, dark in either theme. It closes itself when no item is left. */
export function Lightbox<T>(props: LightboxProps<T>) {
  const { item, ...cursor } = useCursor(props.items, props.keyOf, props.initialKey);
  const isEmpty = item === undefined;

  const close = useEffectEvent(() => props.onClose());
  useEffect(() => {
    if (isEmpty) close();
  }, [isEmpty]);

  return (
    <LookContext value={LOOKS.dark}>
      <StatusBar style="light" />
      <View testID="media-viewer" style={styles.viewer}>
        {!isEmpty && <Stage {...props} {...cursor} item={item} />}
      </View>
    </LookContext>
  );
}
