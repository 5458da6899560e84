import { router, useNavigationContainerRef } from 'expo-router';

/** Opens Live Session or Start Timer, and pops back to it if it is already in the stack. */
export function useOpenActivityScreen(routeName: 'live' | 'timer'): () => void {
  // The upgrade sheet is mounted outside the stack, where useNavigation has no access to it.
  const navigationRef = useNavigationContainerRef();
  return () => {
    const [rootLayout] = navigationRef.getRootState().routes;
    const isInStack = rootLayout.state?.routes.some(({ name }) => name === routeName);
    if (isInStack) router.dismissTo(`/${routeName}`);
    else router.navigate(`/${routeName}`);
  };
}
