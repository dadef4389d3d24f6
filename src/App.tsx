import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from './components/shell/ErrorBoundary';
import { FullScreenNotice } from './components/shell/FullScreenNotice';
import { LoadingScreen } from './components/shell/LoadingScreen';
import { FONTS } from './config/theme';
import { useTheme } from './hooks/ui/useTheme';
import { ToastProvider } from './hooks/ui/useToast';
import { AppContext } from './hooks/useApp';
import { DialogProvider } from './hooks/useDialog';
import { RootNavigator } from './screens/navigation/RootNavigator';
import { createAppStore } from './services/store/createAppStore';
import type { LoadStatus } from './services/store/state';
import type { Services } from './services/types';

const FONT_ASSETS = {
  [FONTS.display]: BricolageGrotesque_700Bold,
  [FONTS.regular]: Inter_400Regular,
  [FONTS.strong]: Inter_600SemiBold,
};

function AppContent({
  status,
  onRetry,
}: {
  status: LoadStatus;
  onRetry: () => void;
}): ReactElement {
  switch (status) {
    case 'loading':
      return <LoadingScreen />;
    case 'failed':
      return (
        <FullScreenNotice
          title="Couldn’t open your plans"
          message="Nothing has been changed or deleted. Try again, or restart your phone if it keeps happening."
          onRetry={onRetry}
        />
      );
    case 'unsupported':
      return (
        <FullScreenNotice
          title="Update Hourful"
          message="Your plans were saved by a newer version. They are untouched, and will open once you update the app."
        />
      );
    case 'ready':
      return (
        <ToastProvider>
          <DialogProvider>
            <RootNavigator />
          </DialogProvider>
        </ToastProvider>
      );
  }
}

interface Props {
  services: Services;
  /** Called when there is a screen to show, so that the splash screen can hide. */
  onReady?: () => void;
}

export function App({ services, onReady }: Props): ReactElement {
  const { colors } = useTheme();
  const [app] = useState(() => ({ services, store: createAppStore(services) }));
  const status = useStore(app.store.state, (state) => state.status);
  // If a font fails to load, the system font takes its place.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const canDrawText = areFontsLoaded || fontError !== null;

  useEffect(() => {
    void app.store.load();
    // Exports go at start-up, not after sharing, because the receiving app may still be reading.
    void Promise.allSettled([app.services.files.clearCache()]);
  }, [app]);

  useEffect(() => {
    if (canDrawText && status !== 'loading') onReady?.();
  }, [canDrawText, status, onReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ErrorBoundary>
            <AppContext value={app}>
              {canDrawText && <AppContent status={status} onRetry={app.store.load} />}
            </AppContext>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
