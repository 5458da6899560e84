export { PairReplayScreen as default } from '@/screens/compare/PairReplayScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
