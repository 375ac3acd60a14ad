import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Layer } from '@/components/Layer';
import { Toast } from '@/components/Toast';
import { useApp } from '@/hooks/app';
import type { OpenOverlay } from '@/stores/chrome';
import { ChoiceList } from './ChoiceList';
import { Dialog } from './Dialog';
import { Prompt } from './Prompt';
import { Sheet } from './Sheet';

function Overlay({ request, settle }: OpenOverlay) {
  switch (request.type) {
    case 'confirm':
      return <Dialog {...request} onAccept={() => settle(true)} onDismiss={() => settle()} />;
    case 'prompt':
      return <Prompt {...request} onClosed={settle} />;
    case 'choose':
      return (
        <Sheet title={request.title} onClosed={settle}>
          {(close) => <ChoiceList {...request} onChoose={close} />}
        </Sheet>
      );
    case 'sheet':
      return (
        <Sheet title={request.title} onClosed={settle}>
          {(close) => request.content(() => close())}
        </Sheet>
      );
  }
}

/** Draws the open dialog or sheet, and the toast, over the screens. */
export function Overlays({ children }: { children: ReactNode }) {
  const overlay = useStore(useApp().chrome, (state) => state.overlays[0]);
  return (
    <>
      <Layer covered={!!overlay && 'partly'}>{children}</Layer>
      {overlay && <Overlay key={overlay.id} {...overlay} />}
      <Toast />
    </>
  );
}
