import type { MetricName } from '../analysis/types';

/** The parts of a throw that coaching addresses. */
export const AREAS = ['elbow', 'head', 'rhythm', 'release'] as const;
export type Area = (typeof AREAS)[number];

export const AREA_LABELS: Record<Area, string> = {
  elbow: 'Elbow',
  head: 'Head',
  rhythm: 'Rhythm',
  release: 'Release',
};

export const METRIC_AREAS: Record<MetricName, Area> = {
  release: 'release',
  rhythm: 'rhythm',
  elbowDrift: 'elbow',
  elbowAngle: 'elbow',
  headDrift: 'head',
};
