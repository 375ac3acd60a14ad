import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { useStyleSheet } from './styles';

interface IconTileProps {
  icon: IconName;
  tone?: 'accentInk' | 'inkSoft' | 'good' | 'bad';
}

export function IconTile({ icon, tone = 'accentInk' }: IconTileProps) {
  const styles = useStyleSheet();
  return (
    <View style={[styles.tile, styles[tone]]}>
      <Icon name={icon} size={20} tone={tone} />
    </View>
  );
}
