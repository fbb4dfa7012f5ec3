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
  const resolveInput = (filePath: string): string =>
    resolveReadablePath(deviceDirectory, filePath);
  const resolveOutput = (filePath: string): string =>
    resolveWritablePath(deviceDirectory, filePath);

  return {
    getPaths: async () => ({
      dataDirectory: files.dataDirectory,
      cacheDirectory: files.cacheDirectory,
      sampleVideoPath: SAMPLE_VIDEO_PATH,
    }),
    exists: filePath => files.exists(resolveInput(filePath)),
    makeDirectory: directory => files.makeDirectory(resolveOutput(directory)),
    listDirectory: directory => files.listDirectory(resolveInput(directory)),
    remove: filePath => files.remove(resolveOutput(filePath)),
    readText: filePath => files.readText(resolveInput(filePath)),
    writeText: (filePath, text) =>
      files.writeText(resolveOutput(filePath), text),
    readBase64: filePath => files.readBase64(resolveInput(filePath)),
    writeBase64: (filePath, base64) =>
      files.writeBase64(resolveOutput(filePath), base64),
    createZip: (directory, outputPath) =>
      files.createZip(resolveInput(directory), resolveOutput(outputPath)),
    getMetadata: videoPath => video.getMetadata(resolveInput(videoPath)),
    getFrameTimes: (videoPath, startMs, endMs) =>
      video.getFrameTimes(resolveInput(videoPath), startMs, endMs),
    extractFrames: request =>
      video.extractFrames(
        {
          ...request,
          videoPath: resolveInput(request.videoPath),
          outputDirectory: resolveOutput(request.outputDirectory),
        },
        signal,
      ),
    encodeVideo: request =>
      video.encodeVideo(
        {
          ...request,
          framePaths: request.framePaths.map(resolveInput),
          outputPath: resolveOutput(request.outputPath),
        },
        signal,
      ),
    async prepareCameraScene(scene) {
      const scenePath = await prepareScene(deviceDirectory, scene);
      const { fps } = await video.getMetadata(scenePath);
      return { path: scenePath, fps };
    },
    recordCameraScene: (scene, durationMs, outputPath) =>
      recordScene(
        deviceDirectory,
        scene,
        durationMs,
        resolveOutput(outputPath),
      ),
  };
}
