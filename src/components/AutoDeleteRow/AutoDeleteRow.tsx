import { useTranslation } from 'react-i18next';
import { ActionRow } from '@/components/Row';
import { useDialogs } from '@/hooks/overlay';
import { useChangeSettings, useSetting } from '@/hooks/settings';
import { RETENTION_DAYS } from '@/models/settings';

export function AutoDeleteRow() {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const changeSettings = useChangeSettings();
  const days = useSetting('historyRetentionDays');
  const title = t('storage.autoDelete');
  const describe = (count: number) =>
    count === 0 ? t('storage.autoDeleteOff') : t('storage.days', { count });

  async function choose() {
    const historyRetentionDays = await dialogs.choose({
      title,
      message: t('storage.autoDeleteNote'),
      choices: RETENTION_DAYS.map((value) => ({ value, label: describe(value) })),
      selected: days,
    });
    if (historyRetentionDays !== undefined) changeSettings({ historyRetentionDays });
  }

  return <ActionRow icon="timer-outline" title={title} detail={describe(days)} onPress={choose} />;
}
