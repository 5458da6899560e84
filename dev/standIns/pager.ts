import type { PagerComponent } from '@/ports/views';

/** Renders only the current page, and needs no React Native runtime. */
export const SinglePagePager: PagerComponent = ({ children, pageIndex }) => children[pageIndex];
