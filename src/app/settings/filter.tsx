export { FilterScreen as default } from "../../settings/FilterScreen";
export { RouteErrorBoundary as ErrorBoundary } from "../../errors/RouteErrorBoundary";
