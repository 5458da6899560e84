export { ProgressScreen as default } from '@/screens/progress/ProgressScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
