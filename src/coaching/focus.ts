/** The technique problems that a player can choose to work on. */
export const FOCUSES = [
  'droppingElbow',
  'rushing',
  'movingHead',
  'release',
  'none',
] as const;
export type Focus = (typeof FOCUSES)[number];

export const FOCUS_TEXT: Record<Focus, { title: string; detail: string }> = {
  droppingElbow: {
    title: 'Dropping elbow',
    detail: 'My elbow sinks as I throw',
  },
  rushing: { title: 'Rushing', detail: 'I speed up from dart to dart' },
  movingHead: { title: 'Moving head', detail: 'I lean or nod into the throw' },
  release: { title: 'Release', detail: 'I let go at a different point' },
  none: { title: 'None', detail: 'Show me what needs work' },
};
