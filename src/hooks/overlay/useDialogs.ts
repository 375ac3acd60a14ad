import { Keyboard } from 'react-native';
import { useApp } from '@/hooks/app';
import type {
  ChooseRequest,
  ConfirmRequest,
  OverlayRequest,
  PromptRequest,
  SheetRequest,
} from '@/models/overlay';
import { newId } from '@/utils/id';

/** Each call settles once its dialog or sheet has closed; a dismissal gives no answer. */
export function useDialogs() {
  const { chrome } = useApp();

  function open<Answer>(request: OverlayRequest): Promise<Answer | undefined> {
    const { overlays } = chrome.getState();
    const isDoubleTap = overlays.some((overlay) => overlay.request.title === request.title);
    if (isDoubleTap) return Promise.resolve(undefined);

    Keyboard.dismiss();
    return new Promise((resolve) => {
      const id = newId();
      const settle = (answer?: unknown) => {
        chrome.setState((state) => ({
          overlays: state.overlays.filter((other) => other.id !== id),
        }));
        resolve(answer as Answer | undefined);
      };
      chrome.setState({ overlays: [...overlays, { id, request, settle }] });
    });
  }

  return {
    confirm: (request: ConfirmRequest) => open<true>({ type: 'confirm', ...request }).then(Boolean),
    choose: <T>(request: ChooseRequest<T>) => open<T>({ type: 'choose', ...request }),
    prompt: (request: PromptRequest) => open<string>({ type: 'prompt', ...request }),
    sheet: (request: SheetRequest) => open<void>({ type: 'sheet', ...request }),
  };
}
