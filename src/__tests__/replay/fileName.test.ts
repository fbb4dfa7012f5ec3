import fc from 'fast-check';
import { createExportFileName } from '../../replay/export/fileName';

describe('createExportFileName', () => {
  it.each([
    ['Sunday, round 3', 'Throwprint-Sunday-round-3.mp4'],
    ['../a/b: "x"', 'Throwprint-a-b-x.mp4'],
    ['🎯 180! ❤️', 'Throwprint-180.mp4'],
    ['🎯', 'Throwprint.mp4'],
    ['Übung 練習', 'Throwprint-Übung-練習.mp4'],
  ])('names the round %s as %s', (roundName, expectedName) => {
    expect(createExportFileName(roundName, 'mp4')).toBe(expectedName);
  });

  it('gives any text a name with no reserved character', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), roundName => {
        expect(createExportFileName(roundName, 'zip')).toMatch(
          /^Throwprint[^\s\\/:*?"<>|%#.\0]*\.zip$/,
        );
      }),
      { seed: 1 },
    );
  });

  it('stays under 255 bytes', () => {
    expect(
      Buffer.byteLength(createExportFileName('𠀀'.repeat(200), 'zip')),
    ).toBeLessThan(255);
  });
});
