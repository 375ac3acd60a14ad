import { View } from 'react-native';
import type { ReactNode } from 'react';
import { Label } from '@/components/Label';
import { styles } from './styles';

/** A visible title above a group of chips. */
export function ChoiceSetting({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.inset}>
      <Label variant="smallStrong" tone="inkSoft">
        {title}
      </Label>
      {children}
    </View>
  );
}
