export { NewBoatScreen as default } from '@/screens/boatEditor/NewBoatScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
