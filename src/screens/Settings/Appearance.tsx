import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/Chips';
import { ActionRow } from '@/components/Row';
import { Section } from '@/components/Section';
import { useDialogs } from '@/hooks/overlay';
import { useChangeSettings, useSetting } from '@/hooks/settings';
import { LANGUAGE_NAMES } from '@/models/language';
import { LANGUAGES, THEME_CHOICES, type Settings } from '@/models/settings';
import { ChoiceSetting } from './ChoiceSetting';

export function Appearance() {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const theme = useSetting('theme');
  const language = useSetting('language');
  const change = useChangeSettings();
  const nameOf = (choice: Settings['language']) =>
    choice === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[choice];

  async function chooseLanguage() {
    const chosen = await dialogs.choose({
      title: t('settings.language'),
      choices: (['system', ...LANGUAGES] as const).map((value) => ({
        value,
        label: nameOf(value),
      })),
      selected: language,
    });
    if (chosen) change({ language: chosen });
  }

  return (
    <Section title={t('settings.appearance')}>
      <ChoiceSetting title={t('settings.theme')}>
        <Chips
          role="radio"
          label={t('settings.theme')}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={(chosen) => change({ theme: chosen })}
        />
      </ChoiceSetting>
      <ActionRow
        icon="language-outline"
        title={t('settings.language')}
        detail={nameOf(language)}
        onPress={chooseLanguage}
      />
    </Section>
  );
}
