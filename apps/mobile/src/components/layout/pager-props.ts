import type { ReactNode } from 'react';

export type PagerProps = {
  pages: { key: string; content: ReactNode }[];
  index: number;
  onIndexChange: (index: number) => void;
  /** Called as a swipe begins, in time to mount the page that it will uncover. */
  onSwipeStart: () => void;
};
