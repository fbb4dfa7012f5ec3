import { countDartsByVisit } from '../../capture/dartCounter';

describe('countDartsByVisit', () => {
  it('is zero before the first throw', () => {
    expect(countDartsByVisit([])).toEqual({
      dartCount: 0,
      completeRoundCount: 0,
    });
  });

  it('completes a round on the third throw', () => {
    expect(countDartsByVisit([1000, 4000, 7000])).toEqual({
      dartCount: 3,
      completeRoundCount: 1,
    });
  });

  it('starts a new visit on the fourth throw', () => {
    expect(countDartsByVisit([1000, 4000, 7000, 15_000])).toEqual({
      dartCount: 1,
      completeRoundCount: 1,
    });
  });

  it('does not carry a two-dart visit into the next one', () => {
    expect(countDartsByVisit([1000, 4000, 20_000])).toEqual({
      dartCount: 1,
      completeRoundCount: 0,
    });
  });
});
