import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { useSaveStatuses, useStatuses, useUnsaved } from '@/hooks/statuses';
import { useStyleSheet } from './styles';

/** Saves the unsaved statuses of both tabs. Set `hidden` during a selection, which has its own Save. */
export function SaveAllNew({ hidden }: { hidden: boolean }) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const save = useSaveStatuses();
  const statuses = useStatuses();
  const unsaved = useUnsaved(statuses);

  if (statuses.length === 0) return null;
  if (unsaved.length === 0) {
    return (
      <View style={styles.allSaved}>
        <Icon name="checkmark-done" size={18} tone="good" />
        <Label variant="smallStrong" tone="good">
          {t('statuses.allSaved')}
        </Label>
      </View>
    );
  }
  return (
    // It stays in the layout while hidden, so that the grid does not shift during a long press.
    <Tappable
      aria-label={t('statuses.saveAllNewCounted', { total: unsaved.length })}
      aria-hidden={hidden}
      disabled={hidden}
      onPress={() => save(unsaved)}
      style={styles.target}
    >
      <View style={[styles.pill, hidden && styles.hidden]}>
        <Label variant="smallStrong" tone="onAccent" centered>
          {t('statuses.saveAllNew')}
        </Label>
      </View>
    </Tappable>
  );
}
