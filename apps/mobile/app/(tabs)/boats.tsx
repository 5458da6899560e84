export { BoatsScreen as default } from '@/screens/boats/BoatsScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
