import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { AdBanner } from '@/components/AdBanner';
import { BottomFade } from '@/components/BottomFade';
import { useApp } from '@/hooks/app';
import { useActiveJobCount } from '@/hooks/downloads';
import type { TabRoutes } from '@/models/routes';
import { DockTab } from './DockTab';
import { useStyleSheet } from './styles';

const TABS_WITH_ADS: readonly string[] = [
  'Statuses',
  'Link',
  'Library',
] satisfies (keyof TabRoutes)[];

/** The floating tab bar, and above it the app's only ad slot. */
export function Dock({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const { chrome } = useApp();
  const activeJobs = useActiveJobCount();
  const isFocused = useIsFocused();
  const current = state.routes[state.index];
  if (!current) return null;

  function storeDockHeight({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // Hiding the dock must not make the list above it jump.
    if (layout.height > 0) chrome.setState({ dockHeight: layout.height });
  }

  const visibility = descriptors[current.key]?.options.tabBarStyle as
    { display: 'none' | 'flex' } | undefined;
  return (
    <View
      onLayout={storeDockHeight}
      style={[styles.dock, { paddingBottom: insets.bottom + 12 }, visibility]}
    >
      <BottomFade />
      {isFocused && TABS_WITH_ADS.includes(current.name) && <AdBanner />}
      <View role="tablist" aria-label={t('tabs.label')} style={styles.pill}>
        {state.routes.map((route) => (
          <DockTab
            key={route.key}
            name={route.name as keyof TabRoutes}
            active={route === current}
            badge={route.name === 'Link' ? activeJobs : 0}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </View>
  );
}
