import {
  createHeightInput,
  formatBodyHeight,
  parseBodyHeight,
} from '../../coaching/bodyHeight';

function parseFields(fields, units) {
  return parseBodyHeight({ ...createHeightInput(null), ...fields }, units);
}

describe('parseBodyHeight', () => {
  it.each(['metric', 'imperial'])('reads empty %s fields as null', units => {
    expect(parseFields({}, units)).toEqual({ heightCm: null });
  });

  it.each(['100', '230', ' 180 '])('accepts %j centimeters', centimeters => {
    expect(parseFields({ centimeters }, 'metric')).toEqual({
      heightCm: Number(centimeters),
    });
  });

  it.each(['99', '231', '1.8', '1e2', 'abc', '-180'])(
    'rejects %j centimeters',
    centimeters => {
      expect(parseFields({ centimeters }, 'metric')).toHaveProperty('error');
    },
  );

  it('accepts feet without inches', () => {
    expect(parseFields({ feet: '6' }, 'imperial').heightCm).toBeCloseTo(182.88);
  });

  it('names imperial limits that are inside the metric range', () => {
    expect(parseFields({ feet: '9' }, 'imperial')).toEqual({
      error: 'Enter a height from 3 ft 4 in to 7 ft 6 in.',
    });
  });
});

describe('formatBodyHeight', () => {
  it('carries 12 rounded inches into the feet', () => {
    expect(formatBodyHeight(182, 'imperial')).toBe('6 ft 0 in');
  });
});
