import path from 'node:path';
import type { FileService } from '../../../src/services/FileService';
import type {
  EncodeVideoRequest,
  ExtractFramesRequest,
  VideoService,
} from '../../../src/services/VideoService';
import { FfmpegVideoService } from '../../node/FfmpegVideoService';
import { NodeFileService, SAMPLE_VIDEO_PATH } from '../../node/NodeFileService';
import { prepareScene, recordScene, type CameraScene } from './cameraScenes';

/** What the browser can ask the preview server to do. */
export interface DeviceMethods
  extends
    Omit<
      FileService,
      | 'dataDirectory'
      | 'cacheDirectory'
      | 'getSampleVideoPath'
      | 'getUri'
      | 'getFreeBytes'
    >,
    Pick<VideoService, 'getMetadata' | 'getFrameTimes'> {
  getPaths(): Promise<{
    dataDirectory: string;
    cacheDirectory: string;
    sampleVideoPath: string;
  }>;
  extractFrames(request: ExtractFramesRequest): Promise<string[]>;
  encodeVideo(request: EncodeVideoRequest): Promise<void>;
  prepareCameraScene(
    scene: CameraScene,
  ): Promise<{ path: string; fps: number }>;
  recordCameraScene(
    scene: CameraScene,
    durationMs: number,
    outputPath: string,
  ): Promise<void>;
}

const video = new FfmpegVideoService();

function resolveWritablePath(
  deviceDirectory: string,
  filePath: string,
): string {
  const resolvedPath = path.resolve(filePath);
  if (!resolvedPath.startsWith(deviceDirectory + path.sep)) {
    throw new Error(`Path "${filePath}" is outside the device directory.`);
  }
  return resolvedPath;
}

export function resolveReadablePath(
  deviceDirectory: string,
  filePath: string,
): string {
  return filePath === SAMPLE_VIDEO_PATH
    ? filePath
    : resolveWritablePath(deviceDirectory, filePath);
}

/** Every path is confined to `deviceDirectory`, as an app is to its container. */
export function createDeviceMethods(
  deviceDirectory: string,
  signal: AbortSignal,
): DeviceMethods {
  const files = new NodeFileService(deviceDirectory);
  const toInput = (filePath: string): string =>
    resolveReadablePath(deviceDirectory, filePath);
  const toOutput = (filePath: string): string =>
    resolveWritablePath(deviceDirectory, filePath);

  return {
    getPaths: async () => ({
      dataDirectory: files.dataDirectory,
      cacheDirectory: files.cacheDirectory,
      sampleVideoPath: SAMPLE_VIDEO_PATH,
    }),
    exists: filePath => files.exists(toInput(filePath)),
    makeDirectory: directory => files.makeDirectory(toOutput(directory)),
    listDirectory: directory => files.listDirectory(toInput(directory)),
    remove: filePath => files.remove(toOutput(filePath)),
    readText: filePath => files.readText(toInput(filePath)),
    writeText: (filePath, text) => files.writeText(toOutput(filePath), text),
    readBase64: filePath => files.readBase64(toInput(filePath)),
    writeBase64: (filePath, base64) =>
      files.writeBase64(toOutput(filePath), base64),
    createZip: (directory, outputPath) =>
      files.createZip(toInput(directory), toOutput(outputPath)),
    getMetadata: videoPath => video.getMetadata(toInput(videoPath)),
    getFrameTimes: (videoPath, startMs, endMs) =>
      video.getFrameTimes(toInput(videoPath), startMs, endMs),
    extractFrames: request =>
      video.extractFrames(
        {
          ...request,
          videoPath: toInput(request.videoPath),
          outputDirectory: toOutput(request.outputDirectory),
        },
        signal,
      ),
    encodeVideo: request =>
      video.encodeVideo(
        {
          ...request,
          framePaths: request.framePaths.map(toInput),
          outputPath: toOutput(request.outputPath),
        },
        signal,
      ),
    async prepareCameraScene(scene) {
      const scenePath = await prepareScene(deviceDirectory, scene);
      const { fps } = await video.getMetadata(scenePath);
      return { path: scenePath, fps };
    },
    recordCameraScene: (scene, durationMs, outputPath) =>
      recordScene(deviceDirectory, scene, durationMs, toOutput(outputPath)),
  };
}
