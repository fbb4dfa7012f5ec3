import { clamp } from '../../src/analysis/statistics';

/** Maps a fraction of a transition's duration to a fraction of its change. */
export type Easing = (fraction: number) => number;

export const easeCosine: Easing = fraction =>
  (1 - Math.cos(Math.PI * fraction)) / 2;

/** The minimum-jerk profile, the standard model of a fast reaching movement. */
export const easeMinimumJerk: Easing = fraction =>
  fraction ** 3 * (10 - 15 * fraction + 6 * fraction ** 2);

interface Transition<Channel> {
  channel: Channel;
  change: number;
  startMs: number;
  durationMs: number;
  easing: Easing;
}

/** Numeric channels that change through transitions. Overlapping transitions add up. */
export class Timeline<Channel extends string> {
  /** The time at which the next transition starts. */
  cursorMs = 0;
  private readonly transitions: Transition<Channel>[] = [];
  private readonly finalValues: Record<Channel, number>;

  constructor(private readonly initialValues: Record<Channel, number>) {
    this.finalValues = { ...initialValues };
  }

  /** Starts a transition `delayMs` after the cursor and leaves the cursor unchanged. */
  startTransition(
    targets: Partial<Record<Channel, number>>,
    durationMs: number,
    easing: Easing = easeCosine,
    delayMs = 0,
  ): void {
    const startMs = this.cursorMs + delayMs;
    for (const channel in targets) {
      const target = targets[channel] ?? this.finalValues[channel];
      const change = target - this.finalValues[channel];
      this.transitions.push({ channel, change, startMs, durationMs, easing });
      this.finalValues[channel] = target;
    }
  }

  /** Starts a transition at the cursor and advances the cursor to its end. */
  appendTransition(
    targets: Partial<Record<Channel, number>>,
    durationMs: number,
    easing?: Easing,
  ): void {
    this.startTransition(targets, durationMs, easing);
    this.advanceCursor(durationMs);
  }

  advanceCursor(durationMs: number): void {
    this.cursorMs += durationMs;
  }

  getValues(timeMs: number): Record<Channel, number> {
    const values = { ...this.initialValues };
    for (const { channel, change, startMs, durationMs, easing } of this
      .transitions) {
      if (timeMs > startMs) {
        values[channel] +=
          change * easing(clamp((timeMs - startMs) / durationMs, 0, 1));
      }
    }
    return values;
  }
}
