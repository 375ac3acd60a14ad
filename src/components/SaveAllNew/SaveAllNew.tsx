import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { useSaveStatuses, useStatuses, useUnsaved } from '@/hooks/statuses';
import { useStyleSheet } from './styles';

/** Keeps the unsaved statuses of both tabs. It stands `aside` for a selection's own Save. */
export function SaveAllNew({ aside }: { aside: boolean }) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const save = useSaveStatuses();
  const statuses = useStatuses();
  const unsaved = useUnsaved(statuses);

  if (statuses.length === 0) return null;
  if (unsaved.length === 0) {
    return (
      <View style={styles.place}>
        <Icon name="checkmark-done" size={18} tone="good" />
        <Label variant="smallStrong" tone="good">
          {t('statuses.allSaved')}
        </Label>
      </View>
    );
  }
  return (
    // It keeps its place, so that the grid does not move under a long press.
    <Tappable
      aria-label={t('statuses.saveAllNewCounted', { total: unsaved.length })}
      aria-hidden={aside}
      disabled={aside}
      onPress={() => save(unsaved)}
      style={styles.place}
    >
      <View style={[styles.pill, aside && styles.aside]}>
        <Label variant="smallStrong" tone="onAccent" centered>
          {t('statuses.saveAllNew')}
        </Label>
      </View>
    </Tappable>
  );
}
