import { router, useNavigationContainerRef } from 'expo-router';

/** Returns to the screen if it is already in the stack, so that switching never adds a copy. */
export function useOpenInstrument(routeName: 'live' | 'timer'): () => void {
  // The upgrade sheet is mounted outside the stack, where useNavigation has no access to it.
  const navigationRef = useNavigationContainerRef();
  return () => {
    const [rootLayout] = navigationRef.getRootState().routes;
    const isInStack = rootLayout.state?.routes.some(({ name }) => name === routeName);
    if (isInStack) router.dismissTo(`/${routeName}`);
    else router.navigate(`/${routeName}`);
  };
}
