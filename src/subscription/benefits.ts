import type { ProFeature } from './proFeatures';

const HISTORY_BENEFIT = 'Your full history and baseline';
const RECORDING_BENEFIT = 'Unlimited auto-trim, many rounds a take';
const EXPORT_BENEFIT = 'Clean video and data exports';

/** The paywall's line for each feature. Related features share one. */
const BENEFITS: Record<ProFeature, string> = {
  compare: 'Compare any two rounds',
  frameByFrame: 'Frame-by-frame analysis',
  fullHistory: HISTORY_BENEFIT,
  baselineDeltas: HISTORY_BENEFIT,
  fullProgram: 'The whole 4-week program',
  unlimitedAutoTrim: RECORDING_BENEFIT,
  multipleRounds: RECORDING_BENEFIT,
  cleanVideoExport: EXPORT_BENEFIT,
  dataExport: EXPORT_BENEFIT,
};

/** Leaves out a line that would only repeat `leadFeature`. */
export function listBenefits(leadFeature?: ProFeature): string[] {
  const lines = Object.entries(BENEFITS)
    .filter(([feature]) => feature !== leadFeature)
    .map(([, line]) => line);
  return [...new Set(lines)];
}
