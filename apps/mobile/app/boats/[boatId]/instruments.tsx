export { InstrumentsScreen as default } from '@/screens/instruments/InstrumentsScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
