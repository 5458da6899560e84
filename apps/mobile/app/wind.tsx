export { WindEntryScreen as default } from '@/screens/wind/WindEntryScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
