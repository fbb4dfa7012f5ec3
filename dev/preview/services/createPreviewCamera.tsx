import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type {
  CameraPermission,
  CameraService,
  CameraViewProps,
} from '../../../src/services/CameraService';
import type { FileService } from '../../../src/services/FileService';
import type { CameraScene } from '../server/cameraScenes';
import { getSetting } from '../settings';
import { createLiveFrameReader } from './createLiveFrameReader';
import { createVideoRecorder } from './createVideoRecorder';
import { callDevice } from './deviceClient';

/** WebAssembly runs the models several times slower than native code; half speed lets a slow computer keep up. */
const PLAYBACK_RATES = { realTime: 1, half: 0.5 };

function getScene(): CameraScene {
  const camera = getSetting('camera');
  return camera === 'noLiveFrames' || camera === 'busy' || camera === 'missing'
    ? 'sample'
    : camera;
}

/** Plays a video file in a loop, in place of a camera. */
function VideoCamera({
  ref,
  files,
  facing,
  isActive,
  frameIntervalMs,
  ...callbacks
}: CameraViewProps & { files: FileService }): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [source, setSource] = useState<{ path: string; fps: number }>();
  const [readLiveFrame] = useState(createLiveFrameReader);
  const playbackRate = PLAYBACK_RATES[getSetting('cameraSpeed')];
  const onFrame = useEffectEvent(callbacks.onFrame);
  const onError = useEffectEvent(callbacks.onError);

  useImperativeHandle(ref, () => createVideoRecorder(videoRef, getScene()), []);

  useEffect(() => {
    const camera = getSetting('camera');
    if (camera === 'busy' || camera === 'missing') {
      onError(camera);
    } else {
      callDevice('prepareCameraScene', [getScene()]).then(setSource, () =>
        onError('failed'),
      );
    }
  }, []);

  useEffect(() => {
    if (!isActive || getSetting('camera') === 'noLiveFrames') {
      return undefined;
    }
    const timer = setInterval(() => {
      const video = videoRef.current;
      if (video && video.readyState >= video.HAVE_CURRENT_DATA) {
        onFrame(readLiveFrame(video));
      }
    }, frameIntervalMs / playbackRate);
    return () => clearInterval(timer);
  }, [frameIntervalMs, isActive, playbackRate, readLiveFrame]);

  const style = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transform: facing === 'front' ? 'scaleX(-1)' : undefined,
  } as const;
  return (
    <video
      key={facing}
      ref={videoRef}
      src={source && files.getUri(source.path)}
      onLoadedData={({ currentTarget }) => {
        currentTarget.playbackRate = playbackRate;
        if (source) {
          callbacks.onReady(Math.round(source.fps));
        }
      }}
      style={style}
      aria-hidden
      autoPlay
      loop
      muted
      playsInline
    />
  );
}

export function createPreviewCamera(files: FileService): CameraService {
  let permission: CameraPermission = getSetting('permission');
  return {
    getPermission: () => permission,
    async requestPermission() {
      if (permission === 'notDetermined') {
        permission = 'granted';
      }
      return permission;
    },
    CameraView: props => <VideoCamera {...props} files={files} />,
  };
}
