export { RootNavigator as default } from "../navigation/RootNavigator";
export { RouteErrorBoundary as ErrorBoundary } from "../errors/RouteErrorBoundary";

// Puts Today under a route that a deep link opens.
export const unstable_settings = { anchor: "index" };
