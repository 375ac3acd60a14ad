import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import { useAnnouncement, useIsLargeText } from '@/hooks/accessibility';
import { useStyleSheet } from './styles';

const ICON_TONES = { warning: 'accentInk', bad: 'bad', plain: 'inkSoft' } as const;

interface NoticeProps {
  icon: IconName;
  title?: string;
  text?: string;
  /** `plain` is static information. The other tones are alerts, which are announced. */
  tone?: keyof typeof ICON_TONES;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Notice({ icon, title, text, tone = 'warning', action }: NoticeProps) {
  const styles = useStyleSheet();
  const isLargeText = useIsLargeText();
  const isScreenFocused = useIsFocused();
  const isAlert = tone !== 'plain';
  useAnnouncement(isAlert && isScreenFocused ? [title, text].filter(Boolean).join('\n') : null);

  return (
    <View role={isAlert ? 'alert' : undefined} style={[styles.notice, styles[tone]]}>
      {!isLargeText && <Icon name={icon} size={20} tone={ICON_TONES[tone]} />}
      <View style={styles.body}>
        {title ? <Label variant="smallStrong">{title}</Label> : null}
        {text ? (
          <Label variant="small" tone={isAlert ? 'ink' : 'inkSoft'}>
            {text}
          </Label>
        ) : null}
        {action && <Button compact variant="neutral" {...action} style={styles.action} />}
      </View>
    </View>
  );
}
