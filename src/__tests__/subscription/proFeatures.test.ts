import {
  getRemainingAutoTrimCount,
  isFeatureUnlocked,
  PRO_FEATURES,
} from '../../subscription/proFeatures';

const FEATURES = Object.keys(PRO_FEATURES);

function listUnlockedFeatures(access) {
  return FEATURES.filter(feature => isFeatureUnlocked(feature, access));
}

describe('isFeatureUnlocked', () => {
  it('locks every feature for a free player', () => {
    expect(listUnlockedFeatures({ isPro: false, isSample: false })).toEqual([]);
  });

  it('unlocks every feature with PRO', () => {
    expect(listUnlockedFeatures({ isPro: true, isSample: false })).toEqual(
      FEATURES,
    );
  });

  it('unlocks only frame-by-frame on the sample round', () => {
    expect(listUnlockedFeatures({ isPro: false, isSample: true })).toEqual([
      'frameByFrame',
    ]);
  });
});

describe('getRemainingAutoTrimCount', () => {
  it.each([
    [0, 5],
    [5, 0],
    [6, 0],
  ])('with %i used leaves %i', (usedCount, expectedCount) => {
    expect(getRemainingAutoTrimCount(usedCount)).toBe(expectedCount);
  });
});
