import { createClip } from '../../replay/clip';
import { findNearestTime, sampleFrameTimes } from '../../replay/frameTimes';
import {
  computeWristSpeeds,
  createTimeline,
  getFraction,
  getPhase,
} from '../../replay/timeline';
import { createSampleFootage, SAMPLE_ROUND } from '../support/replayFixtures';

const FOOTAGE = createSampleFootage();
const TIMELINE = createTimeline([FOOTAGE], 0);

describe('timeline', () => {
  it.each([
    [-700, 'aim'],
    [-300, 'backswing'],
    [-40, 'stroke'],
    [5, 'release'],
    [100, 'followThrough'],
  ])('names offset %d ms %s', (offsetMs, phase) => {
    expect(getPhase(TIMELINE, offsetMs)).toBe(phase);
  });

  it('has its highest wrist speed at the release', () => {
    const speeds = computeWristSpeeds(TIMELINE, 50);

    expect(
      Math.abs(speeds.indexOf(1) + 0.5 - getFraction(TIMELINE, 0) * 50),
    ).toBeLessThan(1.5);
  });

  it('plays only the offsets that all three darts cover', () => {
    const { startMs } = createTimeline([FOOTAGE], 'all');

    expect(FOOTAGE.clips.every(clip => clip.range.startMs <= startMs)).toBe(
      true,
    );
  });

  it('limits a long motion to two seconds', () => {
    const [dart] = SAMPLE_ROUND.darts;
    const motion = [-5000, 5000].map(offsetMs => ({
      ...SAMPLE_ROUND.motions[0][0],
      t: dart.releaseMs + offsetMs,
    }));

    expect(createClip(dart, motion, 1).range).toEqual({
      startMs: -1500,
      endMs: 500,
    });
  });
});

describe('frame times', () => {
  it.each([
    [-5, 0],
    [24, 10],
    [26, 40],
    [99, 40],
  ])(
    'finds the frame nearest to %d ms among uneven gaps',
    (targetMs, expectedMs) => {
      expect(findNearestTime([0, 10, 40], targetMs)).toBe(expectedMs);
    },
  );

  it('keeps the release frame when it skips frames', () => {
    expect(
      sampleFrameTimes([0, 10, 20, 30, 40, 50, 60, 70, 80], 41, 30),
    ).toEqual([10, 40, 70]);
  });

  it('repeats frames when the video has too few', () => {
    expect(sampleFrameTimes([0, 30, 60], 30, 10)).toEqual([
      0, 0, 30, 30, 30, 60, 60,
    ]);
  });
});
