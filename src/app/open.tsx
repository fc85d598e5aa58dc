export { OpenLinkScreen as default } from "../navigation/OpenLinkScreen";
export { RouteErrorBoundary as ErrorBoundary } from "../errors/RouteErrorBoundary";
