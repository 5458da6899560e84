export { RecentlyDeletedScreen as default } from '@/screens/recentlyDeleted/RecentlyDeletedScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
