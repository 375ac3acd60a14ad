import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomFade } from '@/components/BottomFade';
import { useHiddenDock } from '@/hooks/overlay';
import { BAR_MARGIN, useStyleSheet } from './styles';

interface ActionBarProps {
  /** Up to four `BarAction`s. */
  children: ReactNode;
  /** Buttons that come and go. They sit above, so that the others never move under the finger. */
  extras?: ReactNode;
}

/** Replaces the tab bar while it is mounted. */
export function ActionBar({ children, extras }: ActionBarProps) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const { bottom } = useSafeAreaInsets();
  useHiddenDock(true);

  return (
    <View
      role="toolbar"
      aria-label={t('media.actions')}
      style={[styles.dock, { paddingBottom: bottom + BAR_MARGIN }]}
    >
      <BottomFade />
      {extras ? <View style={styles.extras}>{extras}</View> : null}
      <View style={styles.main}>{children}</View>
    </View>
  );
}
