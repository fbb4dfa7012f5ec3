import { z } from 'zod';

const storedGameSchema = z.object({ id: z.string() });
export type StoredGame = z.infer<typeof storedGameSchema>;

export const GAME_RECORD = { name: 'game', schema: storedGameSchema };
