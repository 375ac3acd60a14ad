import { View } from 'react-native';
import { useBanner } from '@/hooks/ads';
import { styles } from './styles';

export function AdBanner() {
  const banner = useBanner();
  if (!banner) return null;
  return (
    <View testID="ad-slot" style={banner.element ? styles.filled : undefined}>
      {banner.element}
    </View>
  );
}
