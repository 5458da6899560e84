export { LearnPolarScreen as default } from '@/screens/polarEditor/LearnPolarScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
