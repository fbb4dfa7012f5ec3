import type { Focus } from '../../coaching/focus';

/** Each focus, worded as the aim of a program. */
export const GOAL_TITLES: Record<Focus, string> = {
  droppingElbow: 'A steady elbow',
  rushing: 'An even rhythm',
  movingHead: 'A still head',
  release: 'One release point',
  none: 'My weakest area',
};
