/** Rounds A and B in Compare. They differ from the dart colours, and are always shown with their letter. */
export const ROUND_COLORS = ['#4FE0D0', '#FF9466'] as const;
