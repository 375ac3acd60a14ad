import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/accessibility';
import { useBack } from '@/hooks/app';
import { Scrim } from './Scrim';
import { useStyleSheet } from './styles';

const SLIDE = { duration: 200 };

interface SheetProps {
  title: string;
  onClosed(answer?: unknown): void;
  children(close: (answer?: unknown) => void): ReactNode;
}

function Grip() {
  const styles = useStyleSheet();
  return <View style={styles.grip} />;
}

export function Sheet({ title, onClosed, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const insets = useSafeAreaInsets();
  const dismiss = () => onClosed();
  useBack(true, dismiss);
  useAnnouncement(title);

  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.cover}>
      <Scrim onPress={dismiss} />
      <View style={styles.sheetColumn}>
        {/* The library's own background and handle announce themselves in English. */}
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={Grip}
          enablePanDownToClose
          enableOverDrag={false}
          animationConfigs={SLIDE}
          topInset={insets.top + SPACE.lg}
          onClose={dismiss}
          style={styles.sheet}
        >
          <BottomSheetScrollView>
            <View style={styles.sheetHeader}>
              <Label role="heading" variant="heading" style={styles.sheetTitle}>
                {title}
              </Label>
              <IconButton icon="close" label={t('common.close')} onPress={dismiss} />
            </View>
            <View style={[styles.sheetBody, { paddingBottom: insets.bottom + SPACE.md }]}>
              {children(onClosed)}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}
