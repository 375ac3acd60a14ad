import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import { useStyleSheet } from './styles';

const INK = { warning: 'accentInk', bad: 'bad', plain: 'inkSoft' } as const;

interface NoticeProps {
  icon: IconName;
  title?: string;
  text?: string;
  /** `plain` is a standing note; the others are announced. */
  tone?: keyof typeof INK;
  action?: { label: string; onPress(): void };
}

export function Notice({ icon, title, text, tone = 'warning', action }: NoticeProps) {
  const styles = useStyleSheet();
  const announced = tone !== 'plain';
  return (
    <View
      role={announced ? 'alert' : undefined}
      aria-live={announced ? 'polite' : undefined}
      style={[styles.notice, styles[tone]]}
    >
      <Icon name={icon} size={20} tone={INK[tone]} />
      <View style={styles.body}>
        {title ? <Label variant="smallStrong">{title}</Label> : null}
        {text ? (
          <Label variant="small" tone={announced ? 'ink' : 'inkSoft'}>
            {text}
          </Label>
        ) : null}
        {action && <Button compact {...action} style={styles.action} />}
      </View>
    </View>
  );
}
