import { z } from 'zod';
import { FOCUSES } from '../coaching/focus';
import { timestampSchema } from './schemas';

const programSchema = z.object({
  goal: z.enum(FOCUSES),
  sessions: z.array(
    z.object({
      id: z.string(),
      programWeek: z.int().min(1).max(4),
      session: z.int().min(1).max(3),
      drillId: z.string(),
      doneAt: timestampSchema.nullable(),
    }),
  ),
});
export type Program = z.infer<typeof programSchema>;

const badgeSchema = z.object({ id: z.string(), earnedAt: timestampSchema });
export type Badge = z.infer<typeof badgeSchema>;

export const PROGRAM_RECORD = { name: 'program', schema: programSchema };
export const BADGE_RECORD = { name: 'badge', schema: badgeSchema };
