import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { queryClient } from "./src/api/query-client";
import { distrustSavedData, persistOptions } from "./src/api/saved-queries";
import { DialogHost } from "./src/components/DialogHost";
import { ToastHost } from "./src/components/Toast";
import { CrashBoundary } from "./src/crash/CrashBoundary";
import { AppFrame } from "./src/device/AppFrame";
import AppNavigator from "./src/navigation/AppNavigator";

export default function App() {
  return (
    <AppFrame>
      <SafeAreaProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions} onSuccess={distrustSavedData}>
          <StatusBar style="dark" />
          <CrashBoundary>
            <AppNavigator />
          </CrashBoundary>
          <DialogHost />
          <ToastHost />
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </AppFrame>
  );
}
