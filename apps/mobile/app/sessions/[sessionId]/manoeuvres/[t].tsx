export { ManoeuvreScreen as default } from '@/screens/manoeuvre/ManoeuvreScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
