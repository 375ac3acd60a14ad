import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useApp, useStartup } from '@/hooks/app';
import { useChosenLook } from '@/hooks/settings';
import { Navigation } from '@/navigation/Navigation';
import { LookContext } from '@/providers/LookContext';
import { ServicesContext } from '@/providers/ServicesContext';
import { TroubleScreen } from '@/screens/Trouble';
import type { ServiceContainer } from '@/services';
import { dismissOverlays } from '@/stores/chrome';

function Root() {
  const { language, crashes, chrome } = useApp();
  const { phase, retry } = useStartup();
  const wording = useStore(language.store, (state) => state.wording);
  const look = useChosenLook();
  if (phase === 'starting' || !wording) return null;

  // Set here and not through I18nManager, so that a change of language needs no restart.
  const { direction } = wording;
  return (
    <I18nextProvider i18n={wording.i18n}>
      <LookContext value={look}>
        <StatusBar style={look.scheme === 'dark' ? 'light' : 'dark'} />
        <View {...{ dir: direction, lang: wording.tag }} style={{ flex: 1, direction }}>
          {phase === 'failed' ? (
            <TroubleScreen during="startup" onRetry={retry} />
          ) : (
            <ErrorBoundary
              onError={() => crashes.report('render-failed')}
              // An open sheet may be what threw, and would throw again after Retry.
              onReset={() => dismissOverlays(chrome.getState())}
              fallbackRender={({ resetErrorBoundary }) => (
                <TroubleScreen during="crash" onRetry={resetErrorBoundary} />
              )}
            >
              <Navigation />
            </ErrorBoundary>
          )}
        </View>
      </LookContext>
    </I18nextProvider>
  );
}

export function App({ services }: { services: ServiceContainer }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <Root />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
