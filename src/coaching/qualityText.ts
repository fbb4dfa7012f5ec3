import type { Quality, QualityReason } from '../analysis/types';

export const QUALITY_LABELS: Record<Quality, string> = {
  good: 'Good',
  usable: 'Usable',
  failed: 'Failed',
};

export const QUALITY_REASON_TEXT: Record<
  QualityReason,
  { title: string; advice: string }
> = {
  personOutOfFrame: {
    title: 'Person out of frame',
    advice:
      'Stand 2–3 m from the phone, with your head and whole throwing arm in the picture.',
  },
  tooDark: {
    title: 'Too dark',
    advice: 'Turn on a light beside the phone, so that it falls on your arm.',
  },
  tooFewDarts: {
    title: 'Too few darts',
    advice: 'Throw all three darts before you walk to the board.',
  },
  occludedArm: {
    title: 'Arm not clear',
    advice:
      'Film side-on from your throwing side, in good light, with nothing in front of your arm.',
  },
  cameraMoved: {
    title: 'Camera moved',
    advice: 'Prop the phone on something solid, and leave it until you finish.',
  },
};
