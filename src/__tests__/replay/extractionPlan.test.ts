import {
  planExtraction,
  type DartFrames,
  type FrameDemand,
} from '../../replay/playback/extractionPlan';

const PLAYING: FrameDemand = {
  dartIndex: 0,
  offsetMs: 0,
  speed: 1,
  isPlaying: true,
};

/** Three darts of one second each at 240 fps, released in the middle. */
function createDarts(): DartFrames[] {
  return [0, 3000, 6000].map(startMs => ({
    releaseMs: startMs + 500,
    timesMs: Array.from(
      { length: 241 },
      (_, index) => startMs + (index * 1000) / 240,
    ),
    paths: new Map(),
  }));
}

/** Runs the plan to its end, and returns the timestamps of each batch. */
function runPlan(darts: DartFrames[], demand: FrameDemand) {
  const batches: number[][] = [];
  for (
    let batch = planExtraction(darts, demand);
    batch;
    batch = planExtraction(darts, demand)
  ) {
    const { frames, timesMs } = batch;
    timesMs.forEach(timeMs => frames.paths.set(timeMs, `${timeMs}.jpg`));
    batches.push(timesMs);
  }
  return batches;
}

describe('planExtraction', () => {
  it('extracts the frame at the playhead first, alone', () => {
    expect(runPlan(createDarts(), { ...PLAYING, dartIndex: 1 })[0]).toEqual([
      3500,
    ]);
  });

  it.each([
    [1, 61],
    [0.5, 121],
    [0.25, 241],
  ])('extracts only the frames that speed %d shows', (speed, expectedCount) => {
    const darts = createDarts();

    runPlan(darts, { ...PLAYING, speed });

    expect(darts[0].paths.size).toBe(expectedCount);
  });

  it('makes every dart playable before it adds detail', () => {
    const batches = runPlan(createDarts(), { ...PLAYING, speed: 0.25 });

    expect(
      batches.slice(1, 4).map(([timeMs]) => Math.floor(timeMs / 3000)),
    ).toEqual([0, 1, 2]);
  });

  it('extracts the neighbouring frames while paused', () => {
    const darts = createDarts();

    runPlan(darts, { ...PLAYING, isPlaying: false });

    expect(
      darts[0].timesMs
        .slice(115, 126)
        .every(timeMs => darts[0].paths.has(timeMs)),
    ).toBe(true);
  });

  it('never extracts a frame twice', () => {
    const darts = createDarts();

    const timesMs = [1, 0.25, 0.5].flatMap(speed =>
      runPlan(darts, { ...PLAYING, speed }).flat(),
    );

    expect(new Set(timesMs).size).toBe(timesMs.length);
  });
});
