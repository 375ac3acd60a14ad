import { View } from 'react-native';
import { Card } from '@/components/Card';
import { FolderPath } from '@/components/FolderPath';
import { Illustration, type IllustrationName } from '@/components/Illustration';
import { Label } from '@/components/Label';
import { styles } from './styles';

interface HelpTopicProps {
  drawing: IllustrationName;
  title: string;
  text: string;
  paths?: readonly string[];
}

export function HelpTopic({ drawing, title, text, paths }: HelpTopicProps) {
  return (
    <Card style={styles.topic}>
      <View style={styles.head}>
        <Illustration name={drawing} size={104} />
        <Label role="heading" variant="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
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
