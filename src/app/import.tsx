export { RouteErrorBoundary as ErrorBoundary } from "../errors/RouteErrorBoundary";
export { ImportScreen as default } from "../import/screen/ImportScreen";
