import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorFallback } from "./components/App/ErrorFallback";
import { LocaleProvider } from "./components/App/LocaleProvider";
import { TouchReporter } from "./components/App/TouchReporter";
import { UnreadableDataDialog } from "./components/App/UnreadableDataDialog";
import { RuntimeContext } from "./context/RuntimeContext";
import { useStartup } from "./hooks/shared/useStartup";
import { RootStack } from "./screens/RootStack";
import { createRuntime } from "./store/runtime";

function AppContent() {
  const isLoaded = useStartup();
  if (!isLoaded) return null;
  return (
    <TouchReporter>
      <RootStack />
      <UnreadableDataDialog />
    </TouchReporter>
  );
}

export function App({ services }) {
  const [runtime] = useState(() => createRuntime(services));
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <LocaleProvider>
              <StatusBar style="light" />
              <ErrorBoundary
                FallbackComponent={ErrorFallback}
                onError={services.splashScreen.hide}
              >
                <AppContent />
              </ErrorBoundary>
            </LocaleProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </RuntimeContext>
  );
}
