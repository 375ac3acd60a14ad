import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { SPACE } from '@/constants/theme';
import { useStyleSheet } from './styles';

export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyleSheet();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      {children}
    </SafeAreaView>
  );
}

interface TopBarProps {
  title: string;
  /** For a pushed screen: a Back button and a smaller title. */
  back?: boolean;
  /** Icon buttons. */
  children?: ReactNode;
}

export function TopBar({ title, back, children }: TopBarProps) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, back && styles.barWithBack]}>
      {back && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Label role="heading" variant={back ? 'title' : 'display'} style={styles.title}>
        {title}
      </Label>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

interface PageProps {
  children: ReactNode;
  /** A tab passes `useDockClearance()`. */
  clearance?: number;
}

/** A scrolling column of cards that stays clear of the keyboard and the system bar. */
export function Page({ children, clearance }: PageProps) {
  const styles = useStyleSheet();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      // Lets a hardware keyboard scroll a page that has no controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      bottomOffset={SPACE.lg}
      contentContainerStyle={styles.scrolled}
    >
      <View style={[styles.column, styles.page, { paddingBottom: clearance ?? bottom + SPACE.lg }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

/** Pins a screen's main buttons below its Page. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyleSheet();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom }]}>
      <View style={[styles.column, styles.footerButtons]}>{children}</View>
    </View>
  );
}
