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

/** Each call resolves when its dialog or sheet closes, to undefined or false if dismissed. */
export function useDialogs() {
  const { chrome } = useApp();

  function openOverlay<Answer>(request: OverlayRequest): Promise<Answer | undefined> {
    const { overlays, toast } = chrome.getState();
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
      // An earlier result would cover the overlay. Progress stays, since its work is still running.
      const isProgressToast = toast?.progress !== undefined;
      chrome.setState({
        overlays: [...overlays, { id, request, settle }],
        toast: isProgressToast ? toast : null,
      });
    });
  }

  return {
    confirm: (request: ConfirmRequest) =>
      openOverlay<true>({ type: 'confirm', ...request }).then(Boolean),
    choose: <T>(request: ChooseRequest<T>) => openOverlay<T>({ type: 'choose', ...request }),
    prompt: (request: PromptRequest) => openOverlay<string>({ type: 'prompt', ...request }),
    sheet: (request: SheetRequest) => openOverlay<void>({ type: 'sheet', ...request }),
  };
}
