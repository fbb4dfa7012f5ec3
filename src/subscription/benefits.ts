import { PRO_FEATURES, type ProFeature } from './proFeatures';

const HISTORY_BENEFIT = 'Your full history and baseline';
const EXPORT_BENEFIT = 'Clean video and data exports';

/** The paywall's line for each feature. Related features share one. */
const BENEFITS: Record<ProFeature, string> = {
  compare: PRO_FEATURES.compare.title,
  frameByFrame: PRO_FEATURES.frameByFrame.title,
  fullHistory: HISTORY_BENEFIT,
  baselineDeltas: HISTORY_BENEFIT,
  fullProgram: PRO_FEATURES.fullProgram.title,
  unlimitedAutoTrim: PRO_FEATURES.unlimitedAutoTrim.title,
  multipleRounds: PRO_FEATURES.multipleRounds.title,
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
