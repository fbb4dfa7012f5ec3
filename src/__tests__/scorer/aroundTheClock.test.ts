import { getClockTarget } from '../../scorer/aroundTheClock';
import { NUMBERED_SEGMENTS } from '../../scorer/darts';
import { getCurrentScore } from '../../scorer/game';
import { createTestGame, throwDarts } from '../support/scorerGames';

function getTargetAfter(darts: string) {
  const game = throwDarts(createTestGame('atc'), darts);
  return getClockTarget(getCurrentScore(game));
}

describe('Around the Clock', () => {
  it.each(['1', 'D1', 'T1'])('advances one target on %s', dart => {
    expect(getTargetAfter(dart)).toBe(2);
  });

  it.each(['2', 'Bull', 'Miss'])('stays on the target after %s', dart => {
    expect(getTargetAfter(dart)).toBe(1);
  });

  it('has the bull as the target after 20', () => {
    expect(getTargetAfter(NUMBERED_SEGMENTS.join(' '))).toBe(25);
  });

  it.each(['25', 'Bull'])('is won by %s after 20', bull => {
    const darts = [...NUMBERED_SEGMENTS, bull].join(' ');

    expect(throwDarts(createTestGame('atc'), darts).winner).toBe('Alex');
  });
});
