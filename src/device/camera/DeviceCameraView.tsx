import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  CommonResolutions,
  NativePreviewView,
  useOrientation,
  usePreviewOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../services/CameraService';
import type { VideoService } from '../../services/VideoService';
import type { CameraSessionController } from './CameraSessionController';
import { DeviceRecorder } from './DeviceRecorder';
import { PICTURE_ASPECT_RATIO, useLiveFrameOutput } from './useLiveFrameOutput';

/** 90 MB a minute at any frame rate. */
const VIDEO_BITS_PER_SECOND = 12_000_000;

interface DeviceCameraViewProps extends CameraViewProps {
  sessionController: CameraSessionController;
  video: VideoService;
}

/** The preview, the live frames and the file all take the interface's orientation. */
export function DeviceCameraView(props: DeviceCameraViewProps): ReactElement {
  const { ref, facing, isActive, sessionController, video } = props;
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  const previewOutput = usePreviewOutput();
  const frameOutput = useLiveFrameOutput(props);
  const videoOutput = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: VIDEO_BITS_PER_SECOND,
    enableAudio: false,
    fileType: 'mp4',
  });
  const recorder = useMemo(
    () => new DeviceRecorder(videoOutput, video),
    [video, videoOutput],
  );
  useImperativeHandle(ref, () => recorder, [recorder]);

  const orientation = useOrientation('interface');
  useEffect(() => {
    if (orientation) {
      recorder.applyWhenIdle(() => {
        videoOutput.outputOrientation = orientation;
        frameOutput.outputOrientation = orientation;
      });
    }
  }, [frameOutput, orientation, recorder, videoOutput]);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const closeSession = sessionController.open({
      facing,
      previewOutput,
      videoOutput,
      frameOutput,
      isRecording: () => recorder.isRecording,
      onReady: fps => latestProps.current.onReady(fps),
      onError: code => latestProps.current.onError(code),
    });
    return () => {
      recorder.stopRecording();
      recorder.applyWhenIdle(closeSession);
    };
  }, [
    facing,
    frameOutput,
    isActive,
    previewOutput,
    recorder,
    sessionController,
    videoOutput,
  ]);

  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const window = useWindowDimensions();
  const aspectRatio =
    window.width > window.height
      ? PICTURE_ASPECT_RATIO
      : 1 / PICTURE_ASPECT_RATIO;
  const width = Math.min(bounds.width, bounds.height * aspectRatio);

  return (
    <View
      testID="camera-view"
      style={styles.container}
      onLayout={event => setBounds(event.nativeEvent.layout)}
    >
      {/* Android can preview in 4:3; `cover` crops that to what the file shows. */}
      <NativePreviewView
        style={{ width, aspectRatio }}
        previewOutput={previewOutput}
        resizeMode="cover"
        implementationMode="compatible"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
