import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { Illustration, type IllustrationName } from '@/components/Illustration';
import { Label } from '@/components/Label';
import { styles } from './styles';

// Below this height, after font scaling, a full-size drawing pushes the button off screen.
const COMPACT_WINDOW_HEIGHT = 700;
const COMPACT_DRAWING_WIDTH = 112;

interface EmptyStateProps {
  drawing: IllustrationName;
  title?: string;
  text: string;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
  children?: ReactNode;
}

export function EmptyState({ drawing, title, text, action, children }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={styles.empty}>
      <Illustration name={drawing} size={isCompact ? COMPACT_DRAWING_WIDTH : undefined} />
      {title ? (
        <Label role="heading" variant="heading" centered>
          {title}
        </Label>
      ) : null}
      <Label tone="inkSoft" centered>
        {text}
      </Label>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}
