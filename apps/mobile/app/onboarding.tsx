export { OnboardingScreen as default } from '@/screens/onboarding/OnboardingScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';
