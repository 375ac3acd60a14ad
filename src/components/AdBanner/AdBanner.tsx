import { View } from 'react-native';
import { useBanner } from '@/hooks/ads';
import { useStyleSheet } from './styles';

/** A filled slot gives the dock an opaque background, so that no tile can be tapped beside the ad. */
export function AdBanner() {
  const styles = useStyleSheet();
  const banner = useBanner();
  if (!banner) return null;
  return (
    <>
      {banner.element && <View style={styles.dockBackground} />}
      <View testID="ad-slot" style={banner.element && styles.filled}>
        {banner.element}
      </View>
    </>
  );
}
