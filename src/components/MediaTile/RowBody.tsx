import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { MediaName } from '@/components/MediaName';
import { useFormats } from '@/hooks/language';
import { SquareBody } from './SquareBody';
import { useStyleSheet } from './styles';
import type { TileFacts } from './types';

export function RowBody({ file, transient, saved, favourite, durationMs }: TileFacts) {
  const styles = useStyleSheet();
  const formats = useFormats();
  const details = [
    formats.bytes(file.size),
    durationMs && formats.duration(durationMs),
    formats.date(file.modifiedAt),
  ];

  return (
    <>
      <View style={[styles.square, styles.rowPicture]}>
        <SquareBody file={file} transient={transient} saved={saved} />
      </View>
      <View style={styles.rowText}>
        <MediaName>{file.name}</MediaName>
        <Label variant="caption" tone="inkSoft">
          {details.filter(Boolean).join(' · ')}
        </Label>
      </View>
      {favourite && <Icon name="heart" size={18} tone="accentInk" />}
    </>
  );
}
