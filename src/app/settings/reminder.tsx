export { ReminderScreen as default } from "../../reminder/ReminderScreen";
export { RouteErrorBoundary as ErrorBoundary } from "../../errors/RouteErrorBoundary";
