import { View } from 'react-native';
import { Card } from '@/components/Card';
import { FolderPath } from '@/components/FolderPath';
import { Illustration, type IllustrationName } from '@/components/Illustration';
import { Label } from '@/components/Label';
import { useIsLargeText } from '@/hooks/accessibility';
import { styles } from './styles';

interface HelpTopicProps {
  drawing: IllustrationName;
  title: string;
  text: string;
  paths?: readonly string[];
}

export function HelpTopic({ drawing, title, text, paths }: HelpTopicProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.topic}>
      <View style={!isLargeText && styles.headerRow}>
        <Illustration name={drawing} size={104} />
        <Label role="heading" variant="heading" style={styles.title}>
          {title}
        </Label>
      </View>
      <Label tone="inkSoft">{text}</Label>
      {paths?.map((path) => (
        <FolderPath key={path} path={path} />
      ))}
    </Card>
  );
}
