export { EditPolarScreen as default } from '@/screens/polarEditor/EditPolarScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
