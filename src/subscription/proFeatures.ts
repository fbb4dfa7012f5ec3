export const FREE_AUTO_TRIM_COUNT = 5;

interface ProFeatureDefinition {
  title: string;
  description: string;
  isFreeOnSample?: boolean;
}

/** Every feature that needs PRO. All other features are free. */
export const PRO_FEATURES = {
  compare: {
    title: 'Compare any two rounds',
    description: 'Watch them side by side, with both hand paths overlaid.',
  },
  frameByFrame: {
    title: 'Frame-by-frame analysis',
    description: 'Step through the throw with elbow angle and head drift.',
    isFreeOnSample: true,
  },
  fullHistory: {
    title: 'Your full history',
    description: 'Chart 90 days, a year or everything you have thrown.',
  },
  baselineDeltas: {
    title: 'Your personal baseline',
    description: 'See each round against your usual level and your last round.',
  },
  fullProgram: {
    title: 'The whole 4-week program',
    description: 'Weeks 2 to 4 build on what you started.',
  },
  unlimitedAutoTrim: {
    title: 'Unlimited auto-trim',
    description: 'Throwprint finds your three darts for you, every time.',
  },
  multipleRounds: {
    title: 'Several rounds in one recording',
    description: 'Keep the camera running for up to 10 minutes.',
  },
  cleanVideoExport: {
    title: 'Video without a watermark',
    description: 'Share a clean skeleton video.',
  },
  dataExport: {
    title: 'Data package',
    description: 'Export a ZIP with every number behind a round.',
  },
} satisfies Record<string, ProFeatureDefinition>;

export type ProFeature = keyof typeof PRO_FEATURES;

export function isFeatureUnlocked(
  feature: ProFeature,
  { isPro, isSample }: { isPro: boolean; isSample: boolean },
): boolean {
  const definition: ProFeatureDefinition = PRO_FEATURES[feature];
  return isPro || (isSample && definition.isFreeOnSample === true);
}

export function getRemainingAutoTrimCount(autoTrimsUsed: number): number {
  return Math.max(0, FREE_AUTO_TRIM_COUNT - autoTrimsUsed);
}
