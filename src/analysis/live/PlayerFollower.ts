import type { Rect } from '../../services/VideoService';
import {
  computeMedianStance,
  findPlayerBody,
  getScanCrop,
  getSearchTiles,
  scorePlayer,
  type Stance,
} from '../pose/body';
import type { PoseFrame, RgbaImage } from '../types';

const STANCE_FRAME_COUNT = 5;

/** The player has left after this many frames without a person. */
const MAX_MISSED_FRAME_COUNT = 4;

/** After this many frames without an aim, one frame looks for a likelier player elsewhere. */
const RECHECK_FRAME_COUNT = 15;

/** How much higher another person must score to replace the player. */
const SWITCH_SCORE_RATIO = 1.3;

/** Chooses the part of each live picture that the model sees. */
export class PlayerFollower {
  private stances: Stance[] = [];
  private score = 0;
  private missedFrameCount = 0;
  private idleFrameCount = 0;
  private tileIndex = 0;

  get hasPlayer(): boolean {
    return this.stances.length > 0;
  }

  getCrop({ width, height }: RgbaImage): Rect {
    const tiles = getSearchTiles(width, height);
    return this.isSearching
      ? tiles[this.tileIndex % tiles.length]
      : getScanCrop(computeMedianStance(this.stances));
  }

  /** Takes the pose found in the last crop, and returns the player's stance, or null unless the pose is the player's. */
  pushFrame(frame: PoseFrame, image: RgbaImage): Stance | null {
    const body = findPlayerBody(frame, image);
    const score = scorePlayer(frame, body);
    if (this.isSearching) {
      this.tileIndex++;
      this.idleFrameCount = 0;
      if (this.hasPlayer && score <= SWITCH_SCORE_RATIO * this.score) {
        return null;
      }
      this.stances = [];
    }
    if (!body) {
      if (++this.missedFrameCount >= MAX_MISSED_FRAME_COUNT) {
        this.stances = [];
      }
      return null;
    }
    this.stances = [...this.stances, body].slice(-STANCE_FRAME_COUNT);
    this.score = score;
    this.missedFrameCount = 0;
    this.idleFrameCount = body.isAiming ? 0 : this.idleFrameCount + 1;
    return computeMedianStance(this.stances);
  }

  private get isSearching(): boolean {
    return !this.hasPlayer || this.idleFrameCount >= RECHECK_FRAME_COUNT;
  }
}
