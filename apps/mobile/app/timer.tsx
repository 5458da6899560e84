export { StartTimerScreen as default } from '@/screens/startTimer/StartTimerScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
