import { QueryClientProvider, useQuery, useQueryClient } from "@tanstack/react-query";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { StartupErrorScreen } from "./errors/StartupErrorScreen";
import { ServicesContext } from "./hooks/useServices";
import type { Ports } from "./ports";
import { preloadModelsForFirstScan } from "./scan/preloadModels";
import type { Services } from "./services/createServices";
import { createServices, startServices } from "./services/createServices";
import { createQueryClient, startQueryInvalidation } from "./state/queryClient";
import { loadFonts } from "./styles/fonts";

const routeContext = require.context("./app");

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  ports: Ports;
}

async function loadApp(ports: Ports): Promise<Services> {
  const [services] = await Promise.all([createServices(ports), loadFonts()]);
  await preloadModelsForFirstScan(services);
  return services;
}

function Router({ services }: { services: Services }): ReactNode {
  const queryClient = useQueryClient();
  useEffect(() => startQueryInvalidation(queryClient, services.events), [queryClient, services]);
  useEffect(() => startServices(services), [services]);
  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <KeyboardProvider>
          <ExpoRoot context={routeContext} />
        </KeyboardProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

function Startup({ ports }: AppProps): ReactNode {
  const {
    data: services,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ["services"],
    queryFn: () => loadApp(ports),
    structuralSharing: false,
  });

  useEffect(() => {
    if (!isPending) SplashScreen.hide();
  }, [isPending]);

  if (error !== null) {
    return (
      <SafeAreaProvider>
        <StartupErrorScreen ports={ports} error={error} onRetry={() => void refetch()} />
      </SafeAreaProvider>
    );
  }
  return services === undefined ? null : <Router services={services} />;
}

export function App({ ports }: AppProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <Startup ports={ports} />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
