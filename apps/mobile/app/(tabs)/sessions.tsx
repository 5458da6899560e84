export { SessionsScreen as default } from '@/screens/sessions/SessionsScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
