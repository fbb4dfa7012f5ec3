import { computeFinding, describeFinding } from '../../coaching/finding';
import type { Round, Units } from '../../storage/schemas';
import { createRoundWithDarts, repeatRound } from '../support/roundFactories';

function getSentence(
  round: Round,
  baselineRounds: Round[] = [],
  units: Units = 'metric',
) {
  return describeFinding(computeFinding(round, baselineRounds), units).replace(
    /\u00A0/g,
    ' ',
  );
}

describe('the finding', () => {
  it.each([
    ['Dart 3 was released 4.0 cm lower', { releaseY: [100, 100, 104] }],
    ['Dart 1 was released 4.0 cm higher', { releaseY: [96, 100, 100] }],
    [
      'Dart 2 was released 5.0 cm further forward',
      { releaseX: [100, 105, 100], releaseY: [100, 100, 101] },
    ],
    ['Dart 3 was 0.15 s quicker', { rhythmMs: [500, 500, 350] }],
    ['Your elbow dropped 3.0 cm more on dart 3', { elbowDriftPx: [1, 1, 4] }],
    ['Your elbow dropped 3.0 cm less on dart 1', { elbowDriftPx: [1, 4, 4] }],
    ['Your elbow rose 3.0 cm more on dart 2', { elbowDriftPx: [-1, -4, -1] }],
    ['Your elbow rose 3.2 cm less on dart 3', { elbowDriftPx: [-3, -3, 0.2] }],
    [
      'Your elbow dropped 3.2 cm less on dart 1',
      { elbowDriftPx: [-0.2, 3, 3] },
    ],
    [
      'Your arm was 12° straighter on dart 2',
      { elbowAngleDeg: [100, 112, 100] },
    ],
    ['Your head moved 2.0 cm more on dart 1', { headDriftPx: [3, 1, 1] }],
  ])('says "%s"', (expected, values) => {
    expect(getSentence(createRoundWithDarts(values))).toBe(expected);
  });

  it('compares the two extremes when no dart stands alone', () => {
    const round = createRoundWithDarts({ releaseY: [97, 100, 103] });

    expect(getSentence(round)).toBe(
      'Dart 3 was released 6.0 cm lower than dart 1',
    );
  });

  it('measures forward toward a board on the left', () => {
    const round = createRoundWithDarts(
      { releaseX: [100, 105, 100] },
      { direction: -1 },
    );

    expect(getSentence(round)).toBe('Dart 2 was released 5.0 cm further back');
  });

  it('uses inches for imperial units', () => {
    const round = createRoundWithDarts({ releaseY: [100, 100, 105.08] });

    expect(getSentence(round, [], 'imperial')).toBe(
      'Dart 3 was released 2.00 in lower',
    );
  });

  it('names no weak point when every spread is small', () => {
    const round = createRoundWithDarts({ releaseY: [100, 100, 101] });

    expect(getSentence(round)).toBe('All three darts matched closely');
  });

  it('names no weak point when no spread is worse than usual', () => {
    const round = createRoundWithDarts({ releaseY: [100, 100, 106] });

    expect(getSentence(round, repeatRound(round, 5))).toBe(
      'Nothing stood out from your usual throw',
    );
  });

  it('names the metric that is worse than usual over a larger, usual one', () => {
    const releaseY = [100, 100, 112];
    const usualRound = createRoundWithDarts({ releaseY });
    const round = createRoundWithDarts({ releaseY, headDriftPx: [3, 1, 1] });

    expect(getSentence(round, repeatRound(usualRound, 5))).toBe(
      'Your head moved 2.0 cm more on dart 1',
    );
  });
});
