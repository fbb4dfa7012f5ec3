import { z } from 'zod';
import { formatDart, isVisitTotal, parseDart } from '../scorer/darts';
import { replayEntries } from '../scorer/replayEntries';
import {
  DARTS_PER_VISIT,
  GAME_TYPES,
  MAX_PLAYER_COUNT,
  type Entry,
  type Game,
} from '../scorer/types';
import { timestampSchema } from './schemas';

const storedGameSchema = z.object({
  id: z.string(),
  type: z.enum(GAME_TYPES),
  players: z.array(z.string()).min(1).max(MAX_PLAYER_COUNT),
  legCount: z.int().positive(),
  /** The time of the latest entry or undo. */
  updatedAt: timestampSchema,
  /** Tokens separated by spaces. They are parsed when the game opens, not at launch. */
  entries: z.string(),
  // The result is derived from `entries`, and stored so that a list needs no replay.
  winner: z.string().nullable(),
  legWinCounts: z.array(z.int().nonnegative()),
});
export type StoredGame = z.infer<typeof storedGameSchema>;

export const GAME_RECORD = { name: 'game', schema: storedGameSchema };

/** A typed visit is `<total>/<dart count>`, or `<total>/bust` for a declared bust. */
const VISIT_TOTAL_TOKEN = /^(\d+)\/(\d|bust)$/;

function formatEntry(entry: Entry): string {
  return isVisitTotal(entry)
    ? `${entry.total}/${entry.isBust ? 'bust' : entry.dartCount}`
    : formatDart(entry);
}

function parseEntry(token: string): Entry {
  const match = VISIT_TOTAL_TOKEN.exec(token);
  if (!match) {
    return parseDart(token);
  }
  const [, total, suffix] = match;
  const isBust = suffix === 'bust';
  const dartCount = isBust ? DARTS_PER_VISIT : Number(suffix);
  return { total: Number(total), dartCount, isBust };
}

export function encodeGame(game: Game, updatedAt: string): StoredGame {
  return {
    id: game.id,
    type: game.type,
    players: game.players,
    legCount: game.legCount,
    updatedAt,
    entries: game.entries.map(formatEntry).join(' '),
    winner: game.winner,
    legWinCounts: game.legWinCounts,
  };
}

/** Throws when the entries are damaged. */
export function decodeGame(storedGame: StoredGame): Game {
  const tokens = storedGame.entries.split(' ').filter(token => token !== '');
  return replayEntries(storedGame, tokens.map(parseEntry));
}

export function endsWithVisitTotal({ entries }: StoredGame): boolean {
  return VISIT_TOTAL_TOKEN.test(entries.slice(entries.lastIndexOf(' ') + 1));
}
