import { HardDrive, VideoOff } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { VideoProblem } from '../../replay/playback/FrameCache';
import { Banner } from '../Banner';

const TITLES: Record<VideoProblem, string> = {
  removed: 'The video was removed',
  missing: 'The video is missing',
  unreadable: 'The video can’t be read',
  diskFull: 'No space to load the video',
};

interface VideoProblemBannerProps {
  problem: VideoProblem;
  /** Names the round where two are on screen. */
  roundLetter?: string;
  /** What the player can still do. */
  message?: string;
}

export function VideoProblemBanner({
  problem,
  roundLetter,
  message = 'The skeleton and your numbers are still here.',
}: VideoProblemBannerProps): ReactElement {
  const isDiskFull = problem === 'diskFull';
  return (
    <Banner
      tone={problem === 'removed' ? 'info' : 'warning'}
      icon={isDiskFull ? HardDrive : VideoOff}
      title={
        roundLetter
          ? `Round ${roundLetter}: ${TITLES[problem]}`
          : TITLES[problem]
      }
      message={
        isDiskFull
          ? 'Free some space on your phone, then open this again.'
          : message
      }
    />
  );
}
