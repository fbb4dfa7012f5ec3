import { moveRangeEdge } from '../../capture/trimRange';

const range = { startMs: 2000, endMs: 8000 };

describe('moveRangeEdge', () => {
  it.each([
    ['moves the start', 'startMs', 3000, { startMs: 3000, endMs: 8000 }],
    ['stops the start at 0', 'startMs', -500, { startMs: 0, endMs: 8000 }],
    [
      'stops the start 1 s before the end',
      'startMs',
      9000,
      { startMs: 7000, endMs: 8000 },
    ],
    [
      'stops the end at the duration',
      'endMs',
      12_000,
      { startMs: 2000, endMs: 10_000 },
    ],
    [
      'stops the end 1 s after the start',
      'endMs',
      0,
      { startMs: 2000, endMs: 3000 },
    ],
  ] as const)('%s', (_title, edge, timeMs, expected) => {
    expect(moveRangeEdge(range, edge, timeMs, 10_000)).toEqual(expected);
  });

  it('keeps the whole of a video shorter than 1 s', () => {
    const wholeVideo = { startMs: 0, endMs: 400 };

    expect(moveRangeEdge(wholeVideo, 'startMs', 300, 400)).toEqual(wholeVideo);
  });
});
