import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { createCameraService } from '../../../device/camera/createCameraService';
import { flushPromises } from '../support';
import { camera, resetCamera } from './fakeVisionCamera';
import { renderCamera } from './renderCamera';

jest.mock('react-native-vision-camera', () => require('./fakeVisionCamera'));
jest.mock('../../../device/camera/useLiveFrameOutput', () => ({
  PICTURE_ASPECT_RATIO: 16 / 9,
  useLiveFrameOutput: () => require('./fakeVisionCamera').camera.frameOutput,
}));

beforeEach(resetCamera);

function createOptions() {
  return {
    outputPath: '/data/video.mp4',
    maxDurationMs: 600_000,
    maxFileSizeBytes: 1e9,
    onFinished: jest.fn(),
    onError: jest.fn(),
  };
}

async function startRecording() {
  const view = await renderCamera();
  const options = createOptions();
  await view.ref.current.startRecording(options);
  return { ...view, options };
}

function emitSessionEvent(name, value) {
  camera.session.emit(name, value);
  return act(flushPromises);
}

describe('camera permission', () => {
  it.each([
    ['not-determined', 'notDetermined'],
    ['authorized', 'granted'],
    ['restricted', 'denied'],
  ])('reports %s as %s', (status, expected) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(createCameraService().getPermission()).toBe(expected);
  });

  it('reports a refusal as denied although Android may ask again', async () => {
    VisionCamera.cameraPermissionStatus = 'not-determined';
    VisionCamera.requestCameraPermission = async () => false;

    expect(await createCameraService().requestPermission()).toBe('denied');
  });
});

describe('camera session', () => {
  it('reports the frame rate that the camera selected', async () => {
    camera.maxFps = 60;

    expect((await renderCamera()).onReady.mock.calls).toEqual([[60]]);
  });

  it('mirrors only the preview', async () => {
    await renderCamera({ facing: 'front' });

    const modes = camera.connection.outputs.map(({ output, mirrorMode }) => [
      output.name,
      mirrorMode,
    ]);
    expect(Object.fromEntries(modes)).toEqual({
      preview: 'auto',
      video: 'off',
      frames: 'off',
    });
  });

  it('lowers a frame rate that the camera refuses', async () => {
    camera.acceptsConfiguration = fps => fps <= 120;

    expect((await renderCamera()).onReady.mock.calls).toEqual([[120]]);
  });

  it('lowers the frame rate after an error of the running session', async () => {
    const { onReady } = await renderCamera();

    await emitSessionEvent('Error', new Error('Hardware cost overrun'));

    expect(onReady.mock.calls).toEqual([[240], [120]]);
  });

  it('runs without live frames when the camera refuses a third output', async () => {
    camera.acceptsConfiguration = (_, outputCount) => outputCount < 3;

    expect((await renderCamera()).onReady.mock.calls).toEqual([[240]]);
  });

  it('fails once when the camera refuses everything', async () => {
    camera.acceptsConfiguration = () => false;

    expect((await renderCamera()).onError.mock.calls).toEqual([['failed']]);
  });

  it('reports a missing camera', async () => {
    camera.facings = ['front'];

    expect((await renderCamera()).onError.mock.calls).toEqual([['missing']]);
  });

  it.each([
    ['video-device-in-use-by-another-client', [['busy']]],
    ['video-device-not-available-in-background', []],
  ])('reports the interruption %s as %j', async (reason, expectedCalls) => {
    const { onError } = await renderCamera();

    await emitSessionEvent('InterruptionStarted', reason);

    expect(onError.mock.calls).toEqual(expectedCalls);
  });

  it('is ready again after an interruption', async () => {
    const { onReady } = await renderCamera();
    await emitSessionEvent('InterruptionStarted', 'unknown');

    await emitSessionEvent('InterruptionEnded');

    expect(onReady).toHaveBeenCalledTimes(2);
  });

  it('switches to the front camera', async () => {
    const { updateProps } = await renderCamera();

    await updateProps({ facing: 'front' });

    expect(camera.connection.input.position).toBe('front');
  });

  it('releases the camera when inactive', async () => {
    const { updateProps } = await renderCamera();

    await updateProps({ isActive: false });

    expect(camera.session.isRunning).toBe(false);
  });

  it('disposes of the session when inactive', async () => {
    const { updateProps } = await renderCamera();

    await updateProps({ isActive: false });

    expect(camera.session.dispose).toHaveBeenCalledTimes(1);
  });

  it('starts again after Android destroyed the activity', async () => {
    const { CameraView, props } = await renderCamera();
    camera.session.isDestroyed = true;
    screen.unmount();

    render(<CameraView {...props} />);
    await act(flushPromises);

    expect(camera.session.isRunning).toBe(true);
  });

  it('keeps running for a second view when the first becomes inactive', async () => {
    const { CameraView, props, updateProps } = await renderCamera();
    render(<CameraView {...props} />);

    await updateProps({ isActive: false });

    expect(camera.session.isRunning).toBe(true);
  });

  it('fits the whole portrait picture into its parent', async () => {
    await renderCamera();

    fireEvent(screen.getByTestId('camera-view'), 'layout', {
      nativeEvent: { layout: { width: 400, height: 320 } },
    });

    expect(screen.getByTestId('preview')).toHaveStyle({
      width: 180,
      aspectRatio: 9 / 16,
    });
  });
});

describe('recording', () => {
  it('passes the duration limit in seconds', async () => {
    await startRecording();

    expect(camera.videoOutput.createRecorder).toHaveBeenCalledWith({
      filePath: '/data/video.mp4',
      maxDuration: 600,
      maxFileSize: 1e9,
    });
  });

  it('finishes once when stopped twice while starting', async () => {
    const recorder = (await renderCamera()).ref.current;
    const options = createOptions();

    await Promise.all([
      recorder.startRecording(options),
      recorder.stopRecording(),
      recorder.stopRecording(),
    ]);

    expect(options.onFinished).toHaveBeenCalledTimes(1);
  });

  it('starts again after a failed start', async () => {
    const recorder = (await renderCamera()).ref.current;
    camera.recorder.startRecording.mockRejectedValueOnce(
      new Error('Not connected'),
    );
    await expect(recorder.startRecording(createOptions())).rejects.toThrow(
      'Not connected',
    );

    await expect(
      recorder.startRecording(createOptions()),
    ).resolves.toBeUndefined();
  });

  it('finishes when the view becomes inactive', async () => {
    const { options, updateProps } = await startRecording();

    await updateProps({ isActive: false });

    expect(options.onFinished).toHaveBeenCalledTimes(1);
  });

  it('finishes when an interruption leaves a readable file', async () => {
    const { options } = await startRecording();

    camera.recorder.fail(new Error('Recording Stopped'));
    await flushPromises();

    expect(options.onFinished).toHaveBeenCalledTimes(1);
    expect(options.onError).not.toHaveBeenCalled();
  });

  it("reports the recorder's error when the file is unreadable", async () => {
    const { options, video } = await startRecording();
    const error = new Error('ERROR_NO_VALID_DATA');
    video.getMetadata.mockRejectedValue(new Error('No video track'));

    camera.recorder.fail(error);
    await flushPromises();

    expect(options.onError).toHaveBeenCalledWith(error);
  });

  it('fails instead of reconfiguring after a session error', async () => {
    const { onError } = await startRecording();

    await emitSessionEvent('Error', new Error('Media services were reset'));

    expect(onError.mock.calls).toEqual([['failed']]);
  });

  it('applies a rotation only after the recording', async () => {
    const { ref, updateProps } = await startRecording();
    camera.orientation = 'left';
    await updateProps();
    expect(camera.videoOutput.outputOrientation).toBe('up');

    await ref.current.stopRecording();

    expect(camera.videoOutput.outputOrientation).toBe('left');
  });
});
