import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useLook } from '@/hooks/theme';

interface PasteButtonProps {
  /** Leaves more of the field's width for its text. */
  iconOnly: boolean;
  onPress(): void;
}

export function PasteButton({ iconOnly, onPress }: PasteButtonProps) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const label = t('link.paste');

  return iconOnly ? (
    <IconButton icon="clipboard-outline" color={colors.accentInk} label={label} onPress={onPress} />
  ) : (
    <Button compact variant="quiet" label={label} onPress={onPress} />
  );
}
