export { RootLayout as default } from '@/screens/root/RootLayout';
export { RenderFailure as ErrorBoundary } from '@/screens/root/RouteErrorBoundary';

/** A deep link opens above the tabs, so that Back leads into the app. */
export const unstable_settings = { anchor: '(tabs)' };
