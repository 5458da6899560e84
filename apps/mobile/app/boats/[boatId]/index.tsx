export { EditBoatScreen as default } from '@/screens/boatEditor/EditBoatScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
