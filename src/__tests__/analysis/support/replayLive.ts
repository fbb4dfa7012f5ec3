import { spawn } from 'node:child_process';
import { FfmpegVideoService } from '../../../../dev/node/FfmpegVideoService';
import { createLiveTracker } from '../../../analysis/live/createLiveTracker';
import { LIVE_FRAME_LONG_SIDE } from '../../../analysis/types';

/** Decodes a video to live frames at 30 fps. */
async function* readLiveFrames(videoPath) {
  const metadata = await new FfmpegVideoService().getMetadata(videoPath);
  const scale =
    LIVE_FRAME_LONG_SIDE / Math.max(metadata.width, metadata.height);
  const width = Math.round(metadata.width * scale);
  const height = Math.round(metadata.height * scale);
  const { stdout } = spawn('ffmpeg', [
    ...[
      '-v',
      'error',
      '-i',
      videoPath,
      '-vf',
      `fps=30,scale=${width}:${height}`,
    ],
    ...['-pix_fmt', 'rgba', '-f', 'rawvideo', '-'],
  ]);
  let data = new Uint8Array(width * height * 4);
  let length = 0;
  let frameIndex = 0;
  for await (let chunk of stdout) {
    while (chunk.length > 0) {
      const byteCount = Math.min(chunk.length, data.length - length);
      data.set(chunk.subarray(0, byteCount), length);
      chunk = chunk.subarray(byteCount);
      length += byteCount;
      if (length === data.length) {
        yield {
          timeMs: (frameIndex++ * 1000) / 30,
          luma: 120,
          image: { data, width, height },
        };
        data = new Uint8Array(data.length);
        length = 0;
      }
    }
  }
}

export const flushPromises = () =>
  new Promise(resolve => setImmediate(resolve));

/**
 * Plays a video to a counting tracker on a simulated clock, on which each model
 * takes `latenciesMs[modelName]`. Resolves to the counted throws.
 */
export async function replayLive({
  videoPath,
  hand,
  inference,
  latenciesMs,
  minFrameIntervalMs = 0,
}) {
  let nowMs = 0;
  let run = null;
  const delayedInference = {
    runModel: (modelName, input) =>
      new Promise(resolve => {
        run = {
          endMs: nowMs + latenciesMs[modelName],
          output: inference.runModel(modelName, input),
          resolve,
        };
      }),
  };
  async function advanceClock(timeMs) {
    await flushPromises();
    while (run && run.endMs <= timeMs) {
      const { endMs, output, resolve } = run;
      run = null;
      nowMs = endMs;
      resolve(await output);
      await flushPromises();
    }
    nowMs = timeMs;
  }

  const throws = [];
  let intervalMs = 0;
  let lastFrameMs = -Infinity;
  const tracker = createLiveTracker(delayedInference, {
    hand,
    onStatus: status => (intervalMs = status.frameIntervalMs),
    onThrow: releaseMs => throws.push({ releaseMs, countedMs: nowMs }),
  });
  tracker.setCounting(true);
  for await (const frame of readLiveFrames(videoPath)) {
    await advanceClock(frame.timeMs);
    if (
      frame.timeMs - lastFrameMs >=
      Math.max(intervalMs, minFrameIntervalMs)
    ) {
      lastFrameMs = frame.timeMs;
      tracker.pushFrame(frame);
    }
  }
  await advanceClock(Infinity);
  tracker.dispose();
  return throws;
}
