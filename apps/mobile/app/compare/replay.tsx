export { CompareReplayRedirect as default } from '@/screens/compare/CompareReplayRedirect';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
