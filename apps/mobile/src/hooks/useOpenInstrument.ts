import { router, useNavigation } from 'expo-router';

/** Returns to the screen if it is already in the stack, so that switching never adds a copy. */
export function useOpenInstrument(routeName: 'live' | 'timer'): () => void {
  const navigation = useNavigation();
  return () => {
    const isInStack = navigation.getState()?.routes.some(({ name }) => name === routeName);
    if (isInStack) router.dismissTo(`/${routeName}`);
    else router.push(`/${routeName}`);
  };
}
