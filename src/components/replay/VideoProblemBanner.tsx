import type { ReactElement } from 'react';
import type { VideoProblem } from '../../replay/playback/FrameCache';
import { HardDrive, VideoOff } from '../../theme/icons';
import { Banner } from '../Banner';
import { DISK_FULL_ADVICE, PROBLEM_TITLES } from './playbackText';

interface VideoProblemBannerProps {
  problem: VideoProblem;
  /** Names the round where two are on screen. */
  roundLetter?: string;
}

export function VideoProblemBanner({
  problem,
  roundLetter,
}: VideoProblemBannerProps): ReactElement {
  const isDiskFull = problem === 'diskFull';
  return (
    <Banner
      tone={problem === 'removed' ? 'info' : 'warning'}
      icon={isDiskFull ? HardDrive : VideoOff}
      title={
        roundLetter
          ? `Round ${roundLetter}: ${PROBLEM_TITLES[problem]}`
          : PROBLEM_TITLES[problem]
      }
      message={
        isDiskFull
          ? DISK_FULL_ADVICE
          : 'The skeleton and your numbers are still here.'
      }
    />
  );
}
