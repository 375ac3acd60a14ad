import type { ReactNode } from 'react';
import { View } from 'react-native';

const SHOWN = { flex: 1 };
// Unlike `display: none`, this leaves a list its height and its place.
const UNDRAWN = { flex: 1, visibility: 'hidden' };

interface LayerProps {
  covered: 'partly' | 'wholly' | false;
  children: ReactNode;
}

/** While something covers it, screen readers and the keyboard pass it by. */
export function Layer({ covered, children }: LayerProps) {
  return (
    <View
      collapsable={false}
      aria-hidden={!!covered}
      {...{ inert: !!covered }}
      style={covered === 'wholly' ? UNDRAWN : SHOWN}
    >
      {children}
    </View>
  );
}
