import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useStore, type StoreApi } from 'zustand';

/** Keeps the last value while the screen is unfocused, so a change elsewhere does not render it. */
export function useFocusedStore<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): Value {
  const isFocused = useIsFocused();
  const currentValue = useStore(store, (state) => (isFocused ? select(state) : null));
  const [lastValue, setLastValue] = useState(() => select(store.getState()));
  if (currentValue !== null && currentValue !== lastValue) setLastValue(currentValue);
  return currentValue ?? lastValue;
}
