import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useApp } from '@/hooks/app';
import { useChangeSettings, useSetting } from '@/hooks/settings';
import { columnsAfterPinch } from '@/models/grid';

/** Pinching a grid changes the stored column count. */
export function useColumnGesture(enabled: boolean) {
  const { shell } = useApp().ports;
  const columns = useSetting('columns');
  const changeSettings = useChangeSettings();
  const [columnsAtTouch, setColumnsAtTouch] = useState<number | null>(null);

  const gesture = Gesture.Pinch()
    .runOnJS(true)
    .enabled(enabled)
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches === 2) setColumnsAtTouch(columns);
    })
    .onUpdate(({ scale }) => {
      if (columnsAtTouch === null) return;
      const wanted = columnsAfterPinch(columnsAtTouch, scale);
      if (wanted === columns) return;
      shell.vibrate('select');
      changeSettings({ columns: wanted });
    })
    .onFinalize(() => setColumnsAtTouch(null));

  return { gesture, pinching: columnsAtTouch !== null };
}
