export { CompareScreen as default } from '@/screens/compare/CompareScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
