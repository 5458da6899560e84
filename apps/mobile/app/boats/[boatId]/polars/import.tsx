export { ImportPolarScreen as default } from '@/screens/polarEditor/ImportPolarScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
