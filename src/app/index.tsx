export { HomeScreen as default } from "../navigation/HomeScreen";
export { RouteErrorBoundary as ErrorBoundary } from "../errors/RouteErrorBoundary";
