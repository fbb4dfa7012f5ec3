import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { FakeNotificationService } from '../../../dev/FakeNotificationService';
import { FakePurchaseService } from '../../../dev/FakePurchaseService';
import { MemoryStorageService } from '../../../dev/MemoryStorageService';
import { FfmpegVideoService } from '../../../dev/node/FfmpegVideoService';
import { NodeFileService } from '../../../dev/node/NodeFileService';
import { NodeInferenceService } from '../../../dev/node/NodeInferenceService';
import { FakeCameraService } from './FakeCameraService';

const temporaryDirectories: string[] = [];

afterAll(() => {
  temporaryDirectories.forEach(directory =>
    fs.rmSync(directory, { recursive: true, force: true, maxRetries: 3 }),
  );
});

/** Real files, ffmpeg and models, with in-memory stand-ins for the rest. */
export function createTestServices() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'throwprint-test-'));
  temporaryDirectories.push(directory);
  return {
    camera: new FakeCameraService(),
    files: new NodeFileService(directory),
    haptics: { playHaptic: jest.fn() },
    inference: new NodeInferenceService(),
    notifications: new FakeNotificationService(),
    purchases: new FakePurchaseService(),
    share: { shareFile: jest.fn().mockResolvedValue('shared') },
    storage: new MemoryStorageService(),
    system: {
      setKeepAwake: jest.fn(),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
      openSubscriptionSettings: jest.fn().mockResolvedValue(undefined),
    },
    video: new FfmpegVideoService(),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
