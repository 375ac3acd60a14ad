import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { Overlays } from '@/components/Overlays';
import { APP_NAME } from '@/constants/sources';
import { useApp } from '@/hooks/app';
import { useDirection } from '@/hooks/language';
import { useLook } from '@/hooks/theme';
import type { ScreenName } from '@/models/telemetry';
import { Stack } from './Stack';
import { useBackNavigation } from './useBackNavigation';

const WINDOW_TITLE = { formatter: () => APP_NAME };

export function Navigation() {
  const { crashes } = useApp();
  const { scheme, colors } = useLook();
  const direction = useDirection();
  const navigation = useNavigationContainerRef();
  useBackNavigation(navigation);

  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  const noteScreen = () =>
    crashes.enter((navigation.getCurrentRoute()?.name ?? 'Startup') as ScreenName);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      direction={direction}
      documentTitle={WINDOW_TITLE}
      onReady={noteScreen}
      onStateChange={noteScreen}
    >
      <Overlays>
        <Stack />
      </Overlays>
    </NavigationContainer>
  );
}
