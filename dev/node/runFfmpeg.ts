import { execFile } from 'node:child_process';
import { VideoError } from '../../src/services/VideoService';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export interface ProcessOutput {
  stdout: string;
  stderr: string;
}

/** Runs ffmpeg or ffprobe, and settles only after the process has exited. */
export function runFfmpeg(
  program: 'ffmpeg' | 'ffprobe',
  args: string[],
  signal?: AbortSignal,
): Promise<ProcessOutput> {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      reject(new VideoError('cancelled', `${program} was cancelled`));
      return;
    }
    const child = execFile(
      program,
      ['-v', 'error', ...args],
      { maxBuffer: MAX_OUTPUT_BYTES },
      (error, stdout, stderr) => {
        signal?.removeEventListener('abort', killChild);
        if (signal?.aborted) {
          reject(new VideoError('cancelled', `${program} was cancelled`));
        } else if (error) {
          const detail = stderr.trim().split('\n').at(-1) || error.message;
          const isDiskFull = stderr.includes('No space left on device');
          reject(
            new VideoError(
              isDiskFull ? 'diskFull' : 'unreadable',
              `${program} failed: ${detail}`,
            ),
          );
        } else {
          resolve({ stdout, stderr });
        }
      },
    );
    function killChild(): void {
      child.kill('SIGKILL');
    }
    signal?.addEventListener('abort', killChild);
  });
}
