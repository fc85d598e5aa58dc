export { PrivacyScreen as default } from "../../privacy/PrivacyScreen";
export { RouteErrorBoundary as ErrorBoundary } from "../../errors/RouteErrorBoundary";
