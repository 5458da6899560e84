export { SessionSummaryScreen as default } from '@/screens/summary/SessionSummaryScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
