export { CoachChatScreen as default } from '@/screens/coachChat/CoachChatScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
