import {
  VideoError,
  type VideoErrorCode,
} from '../../../src/services/VideoService';
import type { DeviceMethods } from '../server/deviceMethods';

type DeviceResult<Name extends keyof DeviceMethods> = Awaited<
  ReturnType<DeviceMethods[Name]>
>;

function getDeviceId(): string {
  const deviceId = localStorage.getItem('deviceId') ?? crypto.randomUUID();
  localStorage.setItem('deviceId', deviceId);
  return deviceId;
}

/** Each browser profile is one device, with its own directory on the preview server. */
export const DEVICE_URL = `/device/${getDeviceId()}`;

async function postToDevice<Result>(
  route: string,
  body: BodyInit,
  signal?: AbortSignal,
): Promise<Result> {
  const response = await fetch(`${DEVICE_URL}/${route}`, {
    method: 'POST',
    body,
    signal,
  });
  const reply: { result: Result; message: string; code?: VideoErrorCode } =
    await response.json();
  if (!response.ok) {
    throw reply.code
      ? new VideoError(reply.code, reply.message)
      : new Error(reply.message);
  }
  return reply.result;
}

/** Calls a method on the preview server, where the file system and ffmpeg are. */
export async function callDevice<Name extends keyof DeviceMethods>(
  name: Name,
  args: Parameters<DeviceMethods[Name]>,
  signal?: AbortSignal,
): Promise<DeviceResult<Name>> {
  try {
    return await postToDevice<DeviceResult<Name>>(
      name,
      JSON.stringify(args),
      signal,
    );
  } catch (error) {
    throw signal?.aborted
      ? new VideoError('cancelled', `${name} was cancelled.`)
      : error;
  }
}

export function uploadCameraFile(file: File): Promise<void> {
  return postToDevice('cameraFile', file);
}
