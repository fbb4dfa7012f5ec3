import fs from 'node:fs';
import { useEffect, useImperativeHandle } from 'react';
import { SAMPLE_VIDEO_PATH } from '../../../dev/node/NodeFileService';
import type {
  CameraPermission,
  CameraService,
  CameraViewProps,
  RecordingOptions,
} from '../../services/CameraService';

/** A camera that delivers no live frames by itself, and records a copy of `videoPath`. */
export class FakeCameraService implements CameraService {
  permission: CameraPermission = 'granted';
  videoPath = SAMPLE_VIDEO_PATH;
  /** The mounted view's props, through which a test sends frames and errors. */
  viewProps: CameraViewProps | null = null;
  recording: RecordingOptions | null = null;

  getPermission = () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'notDetermined') {
      this.permission = 'granted';
    }
    return this.permission;
  };

  startRecording = async (options: RecordingOptions) => {
    this.recording = options;
  };

  stopRecording = async () => {
    const { recording } = this;
    this.recording = null;
    if (recording) {
      fs.copyFileSync(this.videoPath, recording.outputPath);
      recording.onFinished();
    }
  };

  CameraView = createCameraView(this);
}

function createCameraView(camera: FakeCameraService) {
  return function CameraView(props: CameraViewProps) {
    camera.viewProps = props;
    useImperativeHandle(props.ref, () => camera);
    useEffect(() => camera.viewProps?.onReady(60), [props.facing]);
    return null;
  };
}
