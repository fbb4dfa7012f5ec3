import type { DartMotion, Point } from '../../src/analysis/types';
import type { Services } from '../../src/services/Services';
import { GAME_RECORD, type StoredGame } from '../../src/storage/gameRecords';
import {
  getVideoPath,
  getVideoUri,
  RECORDINGS_DIRECTORY,
  resolveDataPath,
  writePoseFrames,
} from '../../src/storage/recordingFiles';
import { encodeRecord, SINGLETON_ID } from '../../src/storage/records';
import {
  MOTIONS_RECORD,
  PROFILE_RECORD,
  RECORDING_RECORD,
  ROUND_RECORD,
  SUBSCRIPTION_RECORD,
} from '../../src/storage/recordTypes';
import { getSample } from '../../src/storage/sample';
import type { Round, Subscription } from '../../src/storage/schemas';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
} from '../../src/store/profileSlice';
import { FREE_SUBSCRIPTION } from '../../src/store/subscriptionSlice';

/** Motions are large, so only this many of the latest rounds get them. */
const MOTION_ROUND_COUNT = 40;

export interface SeedData {
  preferences?: Partial<Preferences>;
  subscription?: Partial<Subscription>;
  /** Oldest first. */
  rounds?: Round[];
  /** This many of the latest rounds get a copy of the sample video. */
  videoCount?: number;
  games?: StoredGame[];
}

/** Moves each of the sample's hand paths so that it passes through the round's release point. */
function createMotions(round: Round): DartMotion[] {
  const sample = getSample();
  return sample.motions.map((motion, index) => {
    const source = sample.round.darts[index];
    const target = round.darts[index];
    const movePoint = ({ x, y }: Point): Point => ({
      x: x + target.releaseX - source.releaseX,
      y: y + target.releaseY - source.releaseY,
    });
    return motion.map(pose => ({ ...pose, wrist: movePoint(pose.wrist) }));
  });
}

/** Stores a player who has finished onboarding, with the given rounds. */
export async function seedStorage(
  { storage, files }: Pick<Services, 'storage' | 'files'>,
  {
    preferences,
    subscription,
    rounds = [],
    videoCount = 0,
    games = [],
  }: SeedData,
): Promise<void> {
  const sample = getSample();
  const entries = {
    ...encodeRecord(PROFILE_RECORD, SINGLETON_ID, {
      ...DEFAULT_PREFERENCES,
      ...preferences,
      id: 'profile',
      createdAt: rounds[0]?.createdAt ?? new Date().toISOString(),
    }),
    ...encodeRecord(SUBSCRIPTION_RECORD, SINGLETON_ID, {
      ...FREE_SUBSCRIPTION,
      ...subscription,
    }),
  };
  await files.makeDirectory(resolveDataPath(files, RECORDINGS_DIRECTORY));

  for (const [index, round] of rounds.entries()) {
    const { id, recordingId, createdAt, quality } = round;
    const hasVideo = index >= rounds.length - videoCount;
    Object.assign(
      entries,
      encodeRecord(ROUND_RECORD, id, round),
      encodeRecord(RECORDING_RECORD, recordingId, {
        ...sample.recording,
        id: recordingId,
        videoUri: hasVideo ? getVideoUri(recordingId) : null,
        createdAt,
        quality,
        qualityReasons: quality === 'usable' ? ['tooDark'] : [],
      }),
      index >= rounds.length - MOTION_ROUND_COUNT &&
        encodeRecord(MOTIONS_RECORD, id, createMotions(round)),
    );
    if (hasVideo) {
      const video = await files.readBase64(await files.getSampleVideoPath());
      await files.writeBase64(getVideoPath(files, recordingId), video);
      await writePoseFrames(files, recordingId, sample.poseFrames);
    }
  }
  for (const game of games) {
    Object.assign(entries, encodeRecord(GAME_RECORD, game.id, game));
  }
  await storage.setMany(entries);
}
