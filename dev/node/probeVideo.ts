import {
  VideoError,
  type VideoMetadata,
} from '../../src/services/VideoService';
import { runFfmpeg } from './runFfmpeg';

export interface FrameEntry {
  /** Presentation timestamp in the stream's time base. */
  pts: number;
  /** Milliseconds from the first displayed frame. */
  timeMs: number;
}

export interface VideoIndex {
  metadata: VideoMetadata;
  /** The displayed frames, in ascending time. */
  frames: FrameEntry[];
  keyframePts: number[];
  secondsPerTick: number;
}

interface ProbedStream {
  width: number;
  height: number;
  time_base: string;
  side_data_list?: { rotation?: number }[];
}

interface ProbeOutput {
  streams: ProbedStream[];
  packets: { pts: number; flags: string }[];
}

function getUprightSize(stream: ProbedStream): {
  width: number;
  height: number;
} {
  const isSideways = stream.side_data_list?.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  return isSideways
    ? { width: stream.height, height: stream.width }
    : { width: stream.width, height: stream.height };
}

/** Reads the container's packet table without decoding the video. */
export async function probeVideo(videoPath: string): Promise<VideoIndex> {
  const { stdout, stderr } = await runFfmpeg('ffprobe', [
    ...['-format_whitelist', 'mov,matroska', '-select_streams', 'V:0'],
    '-show_entries',
    'stream=width,height,time_base:stream_side_data=rotation:packet=pts,flags',
    ...['-of', 'json=compact=1', `file:${videoPath}`],
  ]);
  if (/partial file|ended prematurely/.test(stderr)) {
    throw new VideoError('unreadable', `${videoPath} is truncated`);
  }
  const { streams, packets }: ProbeOutput = JSON.parse(stdout);
  packets.sort((a, b) => a.pts - b.pts);
  // The flag D marks a packet that an edit list hides.
  const displayedPackets = packets.filter(({ flags }) => !flags.includes('D'));
  if (displayedPackets.length < 2) {
    throw new VideoError('unreadable', `${videoPath} has fewer than 2 frames`);
  }

  const [numerator, denominator] = streams[0].time_base.split('/').map(Number);
  const frames = displayedPackets.map(({ pts }) => ({
    pts,
    timeMs: ((pts - displayedPackets[0].pts) * 1000 * numerator) / denominator,
  }));
  const meanGapMs = frames[frames.length - 1].timeMs / (frames.length - 1);
  return {
    metadata: {
      ...getUprightSize(streams[0]),
      durationMs: meanGapMs * frames.length,
      fps: 1000 / meanGapMs,
    },
    frames,
    keyframePts: packets
      .filter(({ flags }) => flags.includes('K'))
      .map(({ pts }) => pts),
    secondsPerTick: numerator / denominator,
  };
}
