import { useKeyboardState } from 'react-native-keyboard-controller';

/** The height that the keyboard covers, because an edge-to-edge window is not resized for it. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
