import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { createCameraService } from '../../../device/camera/createCameraService';
import { flushPromises } from '../support';

export async function renderCamera(overrides = {}) {
  const video = { getMetadata: jest.fn().mockResolvedValue({}) };
  const { CameraView } = createCameraService(video);
  const props = {
    ref: createRef(),
    facing: 'back',
    isActive: true,
    frameIntervalMs: 100,
    onFrame: jest.fn(),
    onReady: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  const view = render(<CameraView {...props} />);
  await act(flushPromises);
  const updateProps = (changes = {}) => {
    view.rerender(<CameraView {...props} {...changes} />);
    return act(flushPromises);
  };
  return { ...props, CameraView, props, video, updateProps };
}
