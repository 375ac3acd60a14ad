import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { LinkVerdict } from '@/components/LinkVerdict';
import { useLink, useLinkActions, useOnline, useRefusalText } from '@/hooks/links';
import { useLook } from '@/hooks/theme';
import { styles } from './styles';

export function LinkForm() {
  const { t } = useTranslation();
  const { text, checking, result } = useLink();
  const { edit, paste, check, download } = useLinkActions();
  const { colors } = useLook();
  const online = useOnline();
  const refusalText = useRefusalText();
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
          error={result?.kind === 'invalid' ? refusalText(result) : null}
          onChangeText={edit}
          onSubmitEditing={check}
          trailing={
            text === '' ? (
              <Button compact variant="quiet" label={t('link.paste')} onPress={paste} />
            ) : (
              <IconButton
                icon="clipboard-outline"
                color={colors.accentInk}
                label={t('link.paste')}
                onPress={paste}
              />
            )
          }
        />
        {/* It stays mounted, since only a change inside a live region is announced. */}
        <View aria-live="polite" collapsable={false}>
          {result && <LinkVerdict check={result} />}
        </View>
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
    </View>
  );
}
