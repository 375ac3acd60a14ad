import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { styles } from './styles';

/** A card of rows, under a heading. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      {title ? (
        <Label role="heading" variant="heading" style={styles.title}>
          {title}
        </Label>
      ) : null}
      <Card style={styles.rows}>{children}</Card>
    </View>
  );
}
