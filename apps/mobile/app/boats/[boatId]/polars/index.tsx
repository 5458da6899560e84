export { PolarsScreen as default } from '@/screens/polars/PolarsScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
