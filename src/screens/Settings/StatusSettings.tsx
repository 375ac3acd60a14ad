import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EditionSwitch } from '@/components/EditionSwitch';
import { ActionRow, SwitchRow } from '@/components/Row';
import { Section } from '@/components/Section';
import { useChangeSettings, useSetting } from '@/hooks/settings';
import { useFolderActions } from '@/hooks/statuses';
import { BackgroundAutosave } from './BackgroundAutosave';
import { ChoiceSetting } from './ChoiceSetting';

export function StatusSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { regrant } = useFolderActions();
  const granted = useSetting('statusFolderUri') !== null;
  const autosave = useSetting('autosave');
  const change = useChangeSettings();

  return (
    <Section title={t('tabs.Statuses')}>
      <ChoiceSetting title={t('accounts.edition')}>
        <EditionSwitch />
      </ChoiceSetting>
      <SwitchRow
        icon="flash-outline"
        title={t('settings.autosave')}
        detail={t('settings.autosaveDetail')}
        value={autosave}
        onChange={(on) => change({ autosave: on })}
      />
      {autosave && <BackgroundAutosave />}
      <ActionRow
        icon="folder-open-outline"
        title={t(granted ? 'accounts.regrant' : 'accounts.chooseFolder')}
        detail={granted ? t('settings.regrantDetail') : undefined}
        onPress={regrant}
      />
      <ActionRow
        icon="people-outline"
        title={t('accounts.title')}
        detail={t('settings.accountsDetail')}
        onPress={() => navigation.navigate('Accounts')}
      />
    </Section>
  );
}
