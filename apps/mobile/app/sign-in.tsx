export { SignInScreen as default } from '@/screens/account/signIn/SignInScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
