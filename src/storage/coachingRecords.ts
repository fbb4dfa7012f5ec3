import { z } from 'zod';
import { METRIC_NAMES } from '../analysis/types';
import { DRILL_CATALOG } from '../coaching/drillCatalog';
import { FOCUSES } from '../coaching/focus';
import { timestampSchema } from './schemas';

const programSessionSchema = z.object({
  id: z.string(),
  programWeek: z.int().min(1).max(4),
  session: z.int().min(1).max(3),
  drillId: z.enum(Object.keys(DRILL_CATALOG)),
  doneAt: timestampSchema.nullable(),
});
export type ProgramSession = z.infer<typeof programSessionSchema>;

const programSchema = z.object({
  goal: z.enum(FOCUSES),
  /** The metric that the program trains. It does not change after the start. */
  metricName: z.enum(METRIC_NAMES),
  startDay: z.iso.date(),
  sessions: z.array(programSessionSchema),
});
export type Program = z.infer<typeof programSchema>;

export const BADGE_IDS = [
  'firstRound',
  'rounds10',
  'rounds50',
  'rounds100',
  'streak7',
  'index80',
  'programComplete',
] as const;
export type BadgeId = (typeof BADGE_IDS)[number];

const badgeSchema = z.object({
  id: z.enum(BADGE_IDS),
  earnedAt: timestampSchema,
});
export type Badge = z.infer<typeof badgeSchema>;

export const PROGRAM_RECORD = { name: 'program', schema: programSchema };
export const BADGE_RECORD = { name: 'badge', schema: badgeSchema };
