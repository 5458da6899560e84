export { FleetReplayScreen as default } from '@/screens/fleet/replay/FleetReplayScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
