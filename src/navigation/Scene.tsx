import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Layer } from '@/components/Layer';

function Scene({ children }: { children: ReactNode }) {
  return <Layer covered={!useIsFocused() && 'wholly'}>{children}</Layer>;
}

export const sceneLayout = ({ children }: { children: ReactNode }) => <Scene>{children}</Scene>;
