import fs from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { buffer, json } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import { VideoError } from '../../../src/services/VideoService';
import { saveCameraFile } from './cameraScenes';
import {
  createDeviceMethods,
  resolveReadablePath,
  type DeviceMethods,
} from './deviceMethods';

const DEVICES_DIRECTORY = path.resolve('.cache/preview-devices');

/** `/<device id>/<route>`, below the `/device` mount point. */
const ROUTE_PATTERN = /^\/([\da-f-]{36})\/(\w+)$/;

function sendJson(
  response: ServerResponse,
  statusCode: number,
  body: object,
): void {
  response.writeHead(statusCode, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

async function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const url = new URL(request.url ?? '', 'http://127.0.0.1');
  const [, deviceId, route] = ROUTE_PATTERN.exec(url.pathname) ?? [];
  // Any web page can send a request to loopback; only the preview's own is served.
  if (!deviceId || request.headers['sec-fetch-site'] !== 'same-origin') {
    sendJson(response, 403, {
      message: 'Only the preview page may call this route.',
    });
    return;
  }
  const deviceDirectory = path.join(DEVICES_DIRECTORY, deviceId);

  if (route === 'file') {
    const filePath = resolveReadablePath(
      deviceDirectory,
      url.searchParams.get('path') ?? '',
    );
    response.end(await fs.promises.readFile(filePath));
  } else if (route === 'cameraFile') {
    await saveCameraFile(deviceDirectory, await buffer(request));
    sendJson(response, 200, {});
  } else {
    const controller = new AbortController();
    response.on('close', () => controller.abort());
    const methods = createDeviceMethods(deviceDirectory, controller.signal);
    const args = (await json(request)) as unknown[];
    const result = await Reflect.apply(
      methods[route as keyof DeviceMethods],
      methods,
      args,
    );
    sendJson(response, 200, { result });
  }
}

function addDeviceRoutes({
  middlewares,
}: {
  middlewares: Connect.Server;
}): void {
  middlewares.use('/device', (request, response) => {
    handleRequest(request, response).catch((error: Error) =>
      sendJson(response, 500, {
        message: error.message,
        code: error instanceof VideoError ? error.code : undefined,
      }),
    );
  });
}

/** Serves the preview's file system and video stand-ins, in development and for a production build. */
export function createDevicePlugin(): Plugin {
  return {
    name: 'device',
    configureServer: addDeviceRoutes,
    configurePreviewServer: addDeviceRoutes,
  };
}
