export { NewPeriodScreen as default } from '@/screens/races/NewPeriodScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
