import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/Chips';
import { EDITIONS } from '@/constants/sources';
import { useSetting } from '@/hooks/settings';
import { useFolderActions } from '@/hooks/statuses';
import { EDITION_IDS } from '@/models/settings';

const OPTIONS = EDITION_IDS.map((value) => ({ value, label: EDITIONS[value].name }));

export function EditionSwitch() {
  const { t } = useTranslation();
  const { switchEdition } = useFolderActions();
  const edition = useSetting('edition');
  return (
    <Chips
      role="radio"
      label={t('accounts.edition')}
      options={OPTIONS}
      value={edition}
      onChange={switchEdition}
    />
  );
}
