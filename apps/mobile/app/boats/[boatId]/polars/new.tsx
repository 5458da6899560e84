export { NewPolarScreen as default } from '@/screens/polarEditor/NewPolarScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
