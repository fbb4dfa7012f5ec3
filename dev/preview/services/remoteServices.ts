import type { FileService } from '../../../src/services/FileService';
import type { VideoService } from '../../../src/services/VideoService';
import { getSetting } from '../settings';
import { callDevice, DEVICE_URL } from './deviceClient';

const FREE_BYTES = { plenty: 20e9, low: 320e6, full: 20e6 };

export async function createRemoteFileService(): Promise<FileService> {
  const paths = await callDevice('getPaths', []);
  return {
    dataDirectory: paths.dataDirectory,
    cacheDirectory: paths.cacheDirectory,
    getSampleVideoPath: async () => paths.sampleVideoPath,
    getUri: path => `${DEVICE_URL}/file?path=${encodeURIComponent(path)}`,
    getFreeBytes: async () => FREE_BYTES[getSetting('freeSpace')],
    exists: (...args) => callDevice('exists', args),
    makeDirectory: (...args) => callDevice('makeDirectory', args),
    listDirectory: (...args) => callDevice('listDirectory', args),
    remove: (...args) => callDevice('remove', args),
    readText: (...args) => callDevice('readText', args),
    writeText: (...args) => callDevice('writeText', args),
    readBase64: (...args) => callDevice('readBase64', args),
    writeBase64: (...args) => callDevice('writeBase64', args),
    createZip: (...args) => callDevice('createZip', args),
  };
}

export const remoteVideoService: VideoService = {
  getMetadata: (...args) => callDevice('getMetadata', args),
  getFrameTimes: (...args) => callDevice('getFrameTimes', args),
  extractFrames: (request, signal) =>
    callDevice('extractFrames', [request], signal),
  encodeVideo: (request, signal) =>
    callDevice('encodeVideo', [request], signal),
};
