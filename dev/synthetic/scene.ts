import type { Hand, ThrowDirection } from '../../src/analysis/types';

/**
 * A scene is plain data that fully determines a video and its ground truth.
 * World positions are metres: x runs from the throwing line toward the board,
 * and y runs up from the floor. Limb angles are degrees: 0 points at the
 * board and 90 points up.
 */
export interface Scene {
  camera: Camera;
  room: Room;
  player: Player;
  style: ThrowingStyle;
  /** Performed in order. Their total duration is the video's duration. */
  actions: Action[];
  isRoomEmpty: boolean;
  /** A pillar between the camera and the player. */
  occluder: { leftM: number; rightM: number } | null;
  /** A second person who crosses the picture behind the player. */
  passerBy: { startMs: number; player: Player } | null;
}

export interface Camera {
  width: number;
  height: number;
  fps: number;
  distanceM: number;
  /** With the player's hand, decides whether the chest or the back is visible. */
  direction: ThrowDirection;
  /** Limited to one frame interval. */
  exposureMs: number;
  /** Multiplies every pixel. From 0 to 1. */
  lightLevel: number;
  /** The strength of ffmpeg's noise filter, from 0 to 100. */
  noiseStrength: number;
  /** A lasting displacement of the whole picture. */
  shift: { startMs: number; xPx: number; yPx: number } | null;
}

export interface Room {
  /** Selects the pictures and the contents of the shelves. */
  seed: number;
  wallColor: string;
  panelColor: string;
  /** Cluttered rooms have shelves behind the throwing arm. */
  isCluttered: boolean;
}

export interface Player {
  hand: Hand;
  heightCm: number;
  /** Multiplies the width of the torso and limbs. */
  girth: number;
  skinColor: string;
  hairColor: string;
  hairStyle: 'short' | 'bearded' | 'ponytail';
  shirtColor: string;
  trouserColor: string;
  /** The amplitude of a slow, continuous movement of the upper body. */
  swayCm: number;
}

export interface ThrowingStyle {
  raiseMs: number;
  aimMs: number;
  pumpCount: number;
  upperArmDeg: number;
  /** The forearm's angle at the end of the backswing. */
  cockedForearmDeg: number;
  backswingDeg: number;
  backswingMs: number;
  strokeMs: number;
  /** Above 1, the stroke accelerates for longer than it decelerates. */
  strokeSkew: number;
  /** How far the upper arm rises in the follow-through. */
  elbowLiftDeg: number;
  followThroughMs: number;
  lowerMs: number;
  /** How far the arm is lowered between darts: 1 reaches the other hand. */
  lowerFraction: number;
}

/** Differences from the player's style. Each changes one metric and nearly preserves the others. */
export interface DartVariation {
  releaseForwardCm?: number;
  releaseDropCm?: number;
  /** Multiplies the backswing's duration and, more weakly, the stroke's. */
  durationScale?: number;
  elbowDropCm?: number;
  elbowExtensionDeg?: number;
  headDriftCm?: number;
  /** The fraction of a frame interval by which the stroke starts after a frame. */
  framePhase?: number;
}

export type Gesture = 'aimAndLower' | 'pointAtBoard' | 'scratchHead';

export type Action =
  | { type: 'throw'; variation: DartVariation }
  | { type: 'wait'; durationMs: number }
  | { type: 'gesture'; gesture: Gesture }
  | { type: 'collectDarts' }
  | { type: 'walkIn' }
  | { type: 'walkOut' };

type NestedKey = 'camera' | 'room' | 'player' | 'style';

export type SceneOverrides = Partial<Omit<Scene, NestedKey>> & {
  [Key in NestedKey]?: Partial<Scene[Key]>;
};

export function createThrows(variations: DartVariation[]): Action[] {
  return variations.map(variation => ({ type: 'throw', variation }));
}

/** Returns the throws with a short wait before and after them. */
export function createVisit(variations: DartVariation[]): Action[] {
  return [
    { type: 'wait', durationMs: 500 },
    ...createThrows(variations),
    { type: 'wait', durationMs: 300 },
  ];
}

const DEFAULT_SCENE: Scene = {
  camera: {
    width: 1280,
    height: 720,
    fps: 30,
    distanceM: 2.5,
    direction: 1,
    exposureMs: 12,
    lightLevel: 1,
    noiseStrength: 7,
    shift: null,
  },
  room: {
    seed: 1,
    wallColor: '#5b7c86',
    panelColor: '#27414b',
    isCluttered: false,
  },
  player: {
    hand: 'R',
    heightCm: 175,
    girth: 1,
    skinColor: '#e3a982',
    hairColor: '#35231b',
    hairStyle: 'bearded',
    shirtColor: '#c2413a',
    trouserColor: '#252c3b',
    swayCm: 0,
  },
  style: {
    raiseMs: 800,
    aimMs: 450,
    pumpCount: 0,
    upperArmDeg: -16,
    cockedForearmDeg: 128,
    backswingDeg: 34,
    backswingMs: 380,
    strokeMs: 280,
    strokeSkew: 1,
    elbowLiftDeg: 26,
    followThroughMs: 350,
    lowerMs: 700,
    lowerFraction: 1,
  },
  actions: createVisit([{}, {}, {}]),
  isRoomEmpty: false,
  occluder: null,
  passerBy: null,
};

/** The default base is three identical right-handed throws in good light at 30 fps. */
export function createScene(
  overrides: SceneOverrides = {},
  base: Scene = DEFAULT_SCENE,
): Scene {
  return {
    ...base,
    ...overrides,
    camera: { ...base.camera, ...overrides.camera },
    room: { ...base.room, ...overrides.room },
    player: { ...base.player, ...overrides.player },
    style: { ...base.style, ...overrides.style },
  };
}

/** The throwing shoulder leads, so a right-hander who throws leftward shows the chest. */
export function isChestVisible({ player, camera }: Scene): boolean {
  return (player.hand === 'R') === (camera.direction === -1);
}
