import { View } from 'react-native';
import { Label } from '@/components/Label';
import { LEFT_TO_RIGHT } from '@/constants/theme';
import { useStyleSheet } from './styles';

/** A path that wraps between its folders and reads left to right in every language. */
export function FolderPath({ path }: { path: string }) {
  const styles = useStyleSheet();
  const parents = path.split('/');
  const name = parents.pop();

  return (
    <View accessible style={[styles.path, LEFT_TO_RIGHT]}>
      {parents.map((parent, depth) => (
        <Label key={depth} variant="small" tone="inkSoft" style={styles.folder}>
          {`${parent}/`}
        </Label>
      ))}
      <Label variant="smallStrong" tone="accentInk" style={styles.folder}>
        {name}
      </Label>
    </View>
  );
}
