import { createAccounts } from "@gloaming/modules/cloud-sync";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import styles from "./App.styles";
import PromptLayer from "./components/PromptLayer";
import { PlatformContext } from "./context/platform";
import { createPrompts, PromptsContext } from "./context/prompts";
import useAppFonts from "./hooks/useAppFonts";
import SessionGate from "./navigation/SessionGate";
import TroubleScreen from "./screens/TroubleScreen";

export default function App({ platform }) {
  const [accounts] = useState(() => createAccounts(platform));
  const [prompts] = useState(createPrompts);
  const hasFonts = useAppFonts();

  return (
    <GestureHandlerRootView style={styles.app}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <PromptsContext value={prompts}>
            <PromptLayer>
              <ErrorBoundary
                fallbackRender={({ resetErrorBoundary }) => (
                  <TroubleScreen cause="crash" onRetry={resetErrorBoundary} />
                )}
              >
                {hasFonts && <SessionGate accounts={accounts} />}
              </ErrorBoundary>
            </PromptLayer>
          </PromptsContext>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
