export { MuteScreen as default } from "../../settings/MuteScreen";
export { RouteErrorBoundary as ErrorBoundary } from "../../errors/RouteErrorBoundary";
