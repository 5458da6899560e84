export { HeadToHeadReplayScreen as default } from '@/screens/compare/HeadToHeadReplayScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
