import { View } from 'react-native';
import { useLibraryTotals } from '@/hooks/library';
import { useSourceName } from '@/hooks/media';
import { sourceSchema } from '@/models/media';
import { useStyleSheet } from './styles';
import { Total } from './Total';

export function SourceTotals() {
  const styles = useStyleSheet();
  const sourceName = useSourceName();
  const { bySource } = useLibraryTotals();
  return (
    <View role="list" style={styles.legend}>
      {sourceSchema.options.map((source) => (
        <Total key={source} name={sourceName(source)} {...bySource[source]} />
      ))}
    </View>
  );
}
