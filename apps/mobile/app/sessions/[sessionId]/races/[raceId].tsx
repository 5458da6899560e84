export { RaceEditorScreen as default } from '@/screens/races/RaceEditorScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
