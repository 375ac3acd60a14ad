import { Image } from 'expo-image';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useImageProps } from '@/hooks/media';
import type { MediaFile } from '@/models/media';
import { useStyleSheet } from './styles';

/** Fills its parent. A file that cannot be decoded gets a placeholder. */
export function Thumbnail({ file, transient }: { file: MediaFile; transient?: boolean }) {
  const styles = useStyleSheet();
  const { failed, imageKey, imageProps, onError } = useImageProps(file, transient);

  if (!failed) {
    return (
      <Image
        key={imageKey}
        {...imageProps}
        autoplay={false}
        onError={onError}
        style={styles.fill}
      />
    );
  }
  return (
    <View testID="no-thumbnail" style={[styles.fill, styles.placeholder]}>
      <Icon
        name={file.kind === 'video' ? 'film-outline' : 'image-outline'}
        size={26}
        tone="inkSoft"
      />
    </View>
  );
}
