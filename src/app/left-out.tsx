export { LeftOutScreen as default } from "../memories/leftOut/LeftOutScreen";
export { RouteErrorBoundary as ErrorBoundary } from "../errors/RouteErrorBoundary";
