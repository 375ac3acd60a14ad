import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { HeroIllustration, type IllustrationName } from '@/components/Illustration';
import { Label } from '@/components/Label';
import { styles } from './styles';

interface EmptyStateProps {
  drawing: IllustrationName;
  title?: string;
  text: string;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
  children?: ReactNode;
}

export function EmptyState({ drawing, title, text, action, children }: EmptyStateProps) {
  return (
    <View style={styles.empty}>
      <HeroIllustration name={drawing} />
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
