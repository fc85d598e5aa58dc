export { KeepScreen as default } from "../keep/screens/KeepScreen";
export { RouteErrorBoundary as ErrorBoundary } from "../errors/RouteErrorBoundary";
