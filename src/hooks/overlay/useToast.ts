import { useApp } from '@/hooks/app';
import type { ToastMessage } from '@/models/overlay';

/** One short message at a time, which screen readers announce. */
export function useToast() {
  const { chrome } = useApp();
  return {
    show: (toast: ToastMessage) => chrome.setState({ toast }),
    hide: () => chrome.setState({ toast: null }),
  };
}
