import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Illustration } from '@/components/Illustration';
import { Label } from '@/components/Label';
import { useAnnouncement, useIsLargeText, useIsShortWindow } from '@/hooks/accessibility';
import type { Size } from '@/hooks/media';
import type { MediaKind } from '@/models/media';
import { styles } from './styles';

interface DecodeFailureProps {
  kind: MediaKind;
  frame: Size;
  isCurrent: boolean;
}

export function DecodeFailure({ kind, frame, isCurrent }: DecodeFailureProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const title = t(`media.undecodable.${kind}`);
  useAnnouncement(isCurrent ? title : null);

  return (
    <View role="alert" style={[frame, styles.failure]}>
      {/* A page cannot scroll, so the text has priority over the illustration. */}
      {!isLargeText && !isShortWindow && <Illustration name="broken" />}
      <Label variant="heading" centered maxFontSizeMultiplier={1.3}>
        {title}
      </Label>
      <Label variant="small" tone="inkSoft" centered>
        {t('media.undecodable.why')}
      </Label>
    </View>
  );
}
