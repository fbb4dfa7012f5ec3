import { clamp } from '../../analysis/statistics';
import { DARTS_PER_ROUND } from '../../analysis/thresholds';
import type { Frame } from '../drawing/drawReplay';
import type { Footage } from '../footage';
import type { MediaServices } from '../frameFiles';
import {
  createTimeline,
  type DartSelection,
  type PlaybackSpeed,
  type Timeline,
} from '../timeline';
import type { FrameDemand } from './extractionPlan';
import { FrameCache, type VideoProblem } from './FrameCache';
import { FramePresenter } from './FramePresenter';

const DEFAULT_SPEED: PlaybackSpeed = 0.5;

/** How long the last frame of a dart stays on screen. */
const END_HOLD_MS = 350;

/** A stalled JavaScript thread delays playback, so that the release is never skipped. */
const MAX_TICK_MS = 100;

export interface PlaybackState {
  selection: DartSelection;
  timeline: Timeline;
  /** The playhead, in milliseconds from the release. */
  offsetMs: number;
  speed: PlaybackSpeed;
  isPlaying: boolean;
  /** The playhead waits while this is true. */
  isLoading: boolean;
  /** One for each footage. The images are valid until the state changes. */
  frames: Frame[];
  /** One for each footage. */
  problems: (VideoProblem | null)[];
}

/**
 * Plays one or more rounds in step with each other. It is an external store,
 * so that only the components that subscribe to a frame render for it.
 */
export class Playback {
  /** The footage with the highest frame rate. Steps count its frames. */
  readonly fastestIndex: number;

  private state: PlaybackState;
  private readonly listeners = new Set<() => void>();
  private readonly caches: FrameCache[];
  private readonly presenter: FramePresenter;
  private animationFrameId = 0;
  private heldMs = 0;
  /** Playback runs through the round until the player picks a dart, and then repeats that dart. */
  private isRepeating = false;

  /** It plays from the first dart's start, or else waits at that dart's release. */
  constructor(
    services: MediaServices,
    readonly footages: Footage[],
    { isPlaying }: { isPlaying: boolean },
  ) {
    const frameRates = footages.map(footage => footage.fps);
    this.fastestIndex = frameRates.indexOf(Math.max(...frameRates));
    this.caches = footages.map(
      footage =>
        new FrameCache(services, footage, this.getDemand, () =>
          this.update({}),
        ),
    );
    this.presenter = new FramePresenter(
      services.files,
      this.caches,
      this.getDemand,
      frames => this.setState({ frames }),
    );
    const timeline = createTimeline(footages, 0);
    const offsetMs = isPlaying ? timeline.startMs : 0;
    this.state = {
      selection: 0,
      timeline,
      offsetMs,
      speed: DEFAULT_SPEED,
      isPlaying: false,
      isLoading: true,
      frames: this.createEmptyFrames(offsetMs),
      problems: [],
    };
    this.update({});
    if (isPlaying) {
      this.play();
    }
  }

  getState = (): PlaybackState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  play(): void {
    if (!this.state.isPlaying) {
      this.update({ isPlaying: true });
      this.scheduleTick(null);
    }
  }

  pause(): void {
    this.seek(this.state.offsetMs);
  }

  /** Pauses at `offsetMs`. */
  seek(offsetMs: number): void {
    cancelAnimationFrame(this.animationFrameId);
    this.heldMs = 0;
    const { startMs, endMs } = this.state.timeline;
    this.update({
      isPlaying: false,
      offsetMs: clamp(offsetMs, startMs, endMs),
    });
  }

  /** Pauses `frameCount` frames away. */
  step(frameCount: number): void {
    const { dartIndex, offsetMs } = this.getDemand();
    const fastestCache = this.caches[this.fastestIndex];
    this.seek(fastestCache.getSteppedOffsetMs(dartIndex, offsetMs, frameCount));
  }

  setSpeed(speed: PlaybackSpeed): void {
    this.update({ speed });
  }

  /** While paused, the playhead keeps its offset, to show the same moment of another dart. */
  select(selection: DartSelection): void {
    this.isRepeating = true;
    this.showSelection(selection);
  }

  /** Stops, releases the images and removes the cached files. */
  async dispose(): Promise<void> {
    cancelAnimationFrame(this.animationFrameId);
    this.setState({ frames: this.createEmptyFrames(0) });
    this.presenter.dispose();
    // The next launch removes any file that is left behind.
    await Promise.allSettled(this.caches.map(cache => cache.dispose()));
  }

  private getDemand = (): FrameDemand => {
    const { selection, offsetMs, speed, isPlaying } = this.state;
    return {
      dartIndex: selection === 'all' ? 0 : selection,
      offsetMs,
      speed,
      isPlaying,
    };
  };

  private createEmptyFrames(offsetMs: number): Frame[] {
    return this.footages.map(() => ({ dartIndex: 0, offsetMs, image: null }));
  }

  private showSelection(selection: DartSelection): void {
    const timeline = createTimeline(this.footages, selection);
    const offsetMs = this.state.isPlaying
      ? timeline.startMs
      : clamp(this.state.offsetMs, timeline.startMs, timeline.endMs);
    this.heldMs = 0;
    this.update({ selection, timeline, offsetMs });
  }

  private scheduleTick(previousTimeMs: number | null): void {
    this.animationFrameId = requestAnimationFrame(timeMs => {
      this.scheduleTick(timeMs);
      if (previousTimeMs !== null && !this.state.isLoading) {
        this.advance(Math.min(timeMs - previousTimeMs, MAX_TICK_MS));
      }
    });
  }

  private advance(elapsedMs: number): void {
    const { selection, timeline, offsetMs, speed } = this.state;
    if (offsetMs < timeline.endMs) {
      this.setState({
        offsetMs: Math.min(offsetMs + elapsedMs * speed, timeline.endMs),
      });
      this.presenter.presentFrames();
      return;
    }
    this.heldMs += elapsedMs;
    if (this.heldMs >= END_HOLD_MS) {
      this.showSelection(
        this.isRepeating || selection === 'all'
          ? selection
          : (selection + 1) % DARTS_PER_ROUND,
      );
    }
  }

  /** Applies a change that can need other frames from the caches. */
  private update(changes: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...changes };
    const { dartIndex } = this.getDemand();
    this.setState({
      isLoading: this.caches.some(cache => cache.isLoading(dartIndex)),
      problems: this.caches.map(cache => cache.problem),
    });
    this.caches.forEach(cache => cache.extractDemandedFrames());
    this.presenter.presentFrames();
  }

  private setState(changes: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach(listener => listener());
  }
}
