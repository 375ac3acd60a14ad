import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Label } from '@/components/Label';
import { LinkCheckResult } from '@/components/LinkCheckResult';
import { useIsLargeText } from '@/hooks/accessibility';
import { useLink, useLinkActions, useOnline, useRefusalText } from '@/hooks/links';
import { PasteButton } from './PasteButton';
import { styles } from './styles';

export function LinkForm() {
  const { t } = useTranslation();
  const { text, checking, result } = useLink();
  const { edit, paste, check, download } = useLinkActions();
  const isLargeText = useIsLargeText();
  const online = useOnline();
  const getRefusalText = useRefusalText();
  const ready = result?.available === true;

  return (
    <View style={styles.form}>
      <View>
        <Field
          erasable
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          label={t('link.field')}
          placeholder={t('link.placeholder')}
          value={text}
          error={result?.kind === 'invalid' ? getRefusalText(result) : null}
          onChangeText={edit}
          onSubmitEditing={check}
          trailing={<PasteButton iconOnly={text !== '' || isLargeText} onPress={paste} />}
        />
        {result?.reason === 'web-page' && (
          <Label variant="small" tone="inkSoft">
            {t('link.webPageAdvice')}
          </Label>
        )}
      </View>
      <View style={styles.buttons}>
        <Button
          variant={ready ? 'neutral' : 'primary'}
          icon="search-outline"
          label={t('link.check')}
          busy={checking}
          disabled={!online}
          onPress={check}
          style={styles.button}
        />
        <Button
          variant={ready ? 'primary' : 'neutral'}
          icon="download-outline"
          label={t('link.download')}
          disabled={!online || !ready}
          onPress={download}
          style={styles.button}
        />
      </View>
      {/* Below the buttons: if Download moved, a double tap could hit the new job's Cancel. */}
      {result && <LinkCheckResult check={result} />}
    </View>
  );
}
