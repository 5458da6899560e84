export { FleetScreen as default } from '@/screens/fleet/FleetScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
