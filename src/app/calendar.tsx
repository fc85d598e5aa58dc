export { CalendarSheet as default } from "../calendar/CalendarSheet";
export { RouteErrorBoundary as ErrorBoundary } from "../errors/RouteErrorBoundary";
