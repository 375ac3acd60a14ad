import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/Chips';
import { EDITIONS } from '@/constants/sources';
import { useSetting } from '@/hooks/settings';
import { useFolderActions } from '@/hooks/statuses';
import { EDITION_IDS } from '@/models/settings';

/** `short` makes room for the account menu beside it. */
export function EditionSwitch({ short }: { short?: boolean }) {
  const { t } = useTranslation();
  const { switchEdition } = useFolderActions();
  const edition = useSetting('edition');
  const options = EDITION_IDS.map((value) => ({
    value,
    label: short && value === 'business' ? t('accounts.businessShort') : EDITIONS[value].name,
  }));

  return (
    <Chips
      role="radio"
      label={t('accounts.edition')}
      options={options}
      value={edition}
      onChange={switchEdition}
    />
  );
}
