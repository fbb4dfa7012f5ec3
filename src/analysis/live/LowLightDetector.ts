import { interpolate } from '../statistics';
import {
  LIVE_LUMA_SMOOTHING_MS,
  LIVE_LUMA_WARM_UP_MS,
  LOW_LIGHT_HYSTERESIS_LUMA,
  LOW_LIGHT_LUMA,
} from '../thresholds';

/** Averages luma over time, with hysteresis, so that mains flicker cannot toggle the state. */
export class LowLightDetector {
  isLowLight = false;

  private meanLuma = 0;
  private sampleCount = 0;
  private firstTimeMs = 0;
  private lastTimeMs = 0;

  pushLuma(timeMs: number, luma: number): void {
    if (this.sampleCount++ === 0) {
      this.firstTimeMs = timeMs;
    }
    const decay = Math.exp(
      -Math.abs(timeMs - this.lastTimeMs) / LIVE_LUMA_SMOOTHING_MS,
    );
    // The first samples have equal weights, so the very first does not dominate.
    this.meanLuma = interpolate(
      this.meanLuma,
      luma,
      Math.max(1 / this.sampleCount, 1 - decay),
    );
    this.lastTimeMs = timeMs;
    this.isLowLight =
      this.meanLuma < this.getThreshold(Math.abs(timeMs - this.firstTimeMs));
  }

  private getThreshold(elapsedMs: number): number {
    if (this.isLowLight) {
      return LOW_LIGHT_LUMA + LOW_LIGHT_HYSTERESIS_LUMA;
    }
    if (elapsedMs < LIVE_LUMA_WARM_UP_MS) {
      return 0;
    }
    // An early average may cover only the dark half of a slow flicker.
    return elapsedMs < LIVE_LUMA_SMOOTHING_MS
      ? LOW_LIGHT_LUMA - LOW_LIGHT_HYSTERESIS_LUMA
      : LOW_LIGHT_LUMA;
  }
}
