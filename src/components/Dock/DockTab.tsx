import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { BarLabel, Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { useFormats } from '@/hooks/language';
import type { TabRoutes } from '@/models/routes';
import { useStyleSheet } from './styles';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Statuses: 'aperture-outline',
  Link: 'link-outline',
  Library: 'images-outline',
  Settings: 'settings-outline',
};

interface DockTabProps {
  name: keyof TabRoutes;
  active: boolean;
  badge: number;
  onPress(): void;
}

export function DockTab({ name, active, badge, onPress }: DockTabProps) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const formats = useFormats();
  const tone = active ? 'accentInk' : 'inkSoft';
  const title = t(`tabs.${name}`);

  return (
    <Tappable
      role="tab"
      aria-label={badge > 0 ? t('tabs.withJobs', { name: title, count: badge }) : title}
      aria-selected={active}
      onPress={onPress}
      style={styles.tab}
    >
      {active && <View style={styles.marker} />}
      <View>
        <Icon name={ICONS[name]} size={24} tone={tone} />
        {badge > 0 && (
          <View style={styles.badge}>
            <Label variant="captionStrong" tone="onAccent" maxFontSizeMultiplier={1.3}>
              {formats.number(badge)}
            </Label>
          </View>
        )}
      </View>
      <BarLabel tone={tone}>{title}</BarLabel>
    </Tappable>
  );
}
