export { CoachChatScreen as default } from '@/screens/coach/chat/CoachChatScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
