import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/Chips';
import { Label } from '@/components/Label';
import { SwitchRow } from '@/components/Row';
import { useFormats } from '@/hooks/language';
import { useChangeSettings, useSetting } from '@/hooks/settings';
import { AUTOSAVE_KINDS } from '@/models/settings';
import { ChoiceSetting } from './ChoiceSetting';

export function BackgroundAutosave() {
  const { t } = useTranslation();
  const formats = useFormats();
  const enabled = useSetting('backgroundAutosave');
  const kinds = useSetting('backgroundKinds');
  const ranAt = useSetting('backgroundRanAt');
  const change = useChangeSettings();

  return (
    <>
      <SwitchRow
        icon="moon-outline"
        title={t('settings.background')}
        detail={t('settings.backgroundDetail')}
        value={enabled}
        onChange={(backgroundAutosave) => change({ backgroundAutosave })}
      />
      {enabled && (
        <ChoiceSetting title={t('settings.backgroundKinds')}>
          <Chips
            role="radio"
            label={t('settings.backgroundKinds')}
            options={AUTOSAVE_KINDS.map((value) => ({
              value,
              label: t(`settings.kinds.${value}`),
            }))}
            value={kinds}
            onChange={(backgroundKinds) => change({ backgroundKinds })}
          />
          <Label variant="small" tone="inkSoft">
            {ranAt === null
              ? t('settings.neverRan')
              : t('settings.lastRan', { time: formats.dateTime(ranAt) })}
          </Label>
        </ChoiceSetting>
      )}
    </>
  );
}
