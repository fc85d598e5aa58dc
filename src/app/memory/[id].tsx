export { MemoryDetailScreen as default } from "../../memories/detail/MemoryDetailScreen";
export { RouteErrorBoundary as ErrorBoundary } from "../../errors/RouteErrorBoundary";
