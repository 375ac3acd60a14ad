import type { ReactNode } from 'react';
import { View } from 'react-native';

const FILL = { flex: 1 };

/** While something covers it, screen readers and the keyboard pass it by. */
export function Layer({ covered, children }: { covered: boolean; children: ReactNode }) {
  return (
    <View collapsable={false} aria-hidden={covered} {...{ inert: covered }} style={FILL}>
      {children}
    </View>
  );
}
