export { ReplayScreen as default } from '@/screens/replay/ReplayScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
