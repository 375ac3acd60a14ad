import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useApp } from '@/hooks/app';
import { useToast } from '@/hooks/overlay';

export function useLinkActions() {
  const { links } = useApp();
  const { t } = useTranslation();
  const toast = useToast();

  return {
    edit: links.edit,
    download() {
      toast.show({ text: t('downloads.added') });
      void links.download();
    },
    check() {
      Keyboard.dismiss();
      void links.check();
    },
    async paste() {
      if (!(await links.paste())) toast.show({ text: t('link.clipboardEmpty') });
    },
  };
}
