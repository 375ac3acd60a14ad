import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/Chips';
import { ActionRow } from '@/components/Row';
import { Section } from '@/components/Section';
import { useFormats } from '@/hooks/language';
import { useDialogs } from '@/hooks/overlay';
import { useChangeSettings, useSetting } from '@/hooks/settings';
import { LANGUAGE_NAMES } from '@/models/language';
import { COLUMN_COUNTS, LANGUAGES, THEME_CHOICES, type Settings } from '@/models/settings';
import { ChoiceSetting } from './ChoiceSetting';

export function Appearance() {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const formats = useFormats();
  const theme = useSetting('theme');
  const columnCount = useSetting('columns');
  const language = useSetting('language');
  const changeSettings = useChangeSettings();
  const getLanguageName = (choice: Settings['language']) =>
    choice === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[choice];

  async function chooseLanguage() {
    const selectedLanguage = await dialogs.choose({
      title: t('settings.language'),
      choices: (['system', ...LANGUAGES] as const).map((value) => ({
        value,
        label: getLanguageName(value),
      })),
      selected: language,
    });
    if (selectedLanguage) changeSettings({ language: selectedLanguage });
  }

  return (
    <Section title={t('settings.appearance')}>
      <ChoiceSetting title={t('settings.theme')}>
        <Chips
          role="radio"
          label={t('settings.theme')}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={(value) => changeSettings({ theme: value })}
        />
      </ChoiceSetting>
      <ChoiceSetting title={t('settings.columns')}>
        <Chips
          role="radio"
          label={t('settings.columns')}
          options={COLUMN_COUNTS.map((value) => ({ value, label: formats.number(value) }))}
          value={columnCount}
          onChange={(value) => changeSettings({ columns: value })}
        />
      </ChoiceSetting>
      <ActionRow
        icon="language-outline"
        title={t('settings.language')}
        detail={getLanguageName(language)}
        onPress={chooseLanguage}
      />
    </Section>
  );
}
