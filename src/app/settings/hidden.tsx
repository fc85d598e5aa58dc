export { HiddenPhotosScreen as default } from "../../settings/HiddenPhotosScreen";
export { RouteErrorBoundary as ErrorBoundary } from "../../errors/RouteErrorBoundary";
