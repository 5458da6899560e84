export { RacesScreen as default } from '@/screens/races/RacesScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
