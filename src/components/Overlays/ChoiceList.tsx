import { View } from 'react-native';
import { Label } from '@/components/Label';
import { ActionRow, RadioRow } from '@/components/Row';
import type { ChooseRequest } from '@/models/overlay';
import { useStyleSheet } from './styles';

interface ChoiceListProps extends ChooseRequest<unknown> {
  onChoose(value: unknown): void;
}

export function ChoiceList({ title, message, choices, selected, onChoose }: ChoiceListProps) {
  const styles = useStyleSheet();
  const isMenu = selected === undefined;
  return (
    <>
      {message ? (
        <Label variant="small" tone="inkSoft" style={styles.sheetMessage}>
          {message}
        </Label>
      ) : null}
      <View role={isMenu ? 'group' : 'radiogroup'} aria-label={title}>
        {choices.map(({ value, label, ...text }, index) => {
          const row = { ...text, title: label, onPress: () => onChoose(value) };
          return isMenu ? (
            <ActionRow key={index} {...row} chevron={false} />
          ) : (
            <RadioRow key={index} {...row} checked={value === selected} />
          );
        })}
      </View>
    </>
  );
}
