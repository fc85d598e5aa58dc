export { CreditsScreen as default } from "../../privacy/CreditsScreen";
export { RouteErrorBoundary as ErrorBoundary } from "../../errors/RouteErrorBoundary";
