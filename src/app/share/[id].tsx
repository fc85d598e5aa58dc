export { ShareScreen as default } from "../../share/ShareScreen";
export { RouteErrorBoundary as ErrorBoundary } from "../../errors/RouteErrorBoundary";
