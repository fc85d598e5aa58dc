import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { registerRootComponent } from "expo";

import { Panel } from "./Panel";

export function startPanel(): void {
  // The servers are on the loopback address, so they are reachable while the computer is offline.
  const options = { networkMode: "always" } as const;
  const queryClient = new QueryClient({ defaultOptions: { queries: options, mutations: options } });
  registerRootComponent(() => (
    <QueryClientProvider client={queryClient}>
      <Panel />
    </QueryClientProvider>
  ));
}
