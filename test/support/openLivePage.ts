import { screen } from '@testing-library/react-native';

import { PAGE_NAMES } from '@/screens/live/pages';

import { pressControl } from './renderApp';

/** Turns the pages of Live Session until the one with `title` is in view. */
export async function openLivePage(title: string) {
  for (let pressCount = 0; pressCount < PAGE_NAMES.length; pressCount += 1) {
    if (screen.queryByRole('heading', { name: title })) return;
    await pressControl('Next page');
  }
  throw new Error(`Live Session has no page with title ${title}`);
}
