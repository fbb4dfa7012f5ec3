import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';
import type { BodyPart, Point } from '../../analysis/types';
import {
  useLiveStatus,
  type LiveStatusStore,
} from '../../hooks/capture/useLiveStatus';
import { useElementSize } from '../../hooks/useElementSize';
import { colors, radii, spacing } from '../../theme';
import { REQUIRED_PARTS } from './BodyChecklist';

const BONES: { from: BodyPart; to: BodyPart; isArm: boolean }[] = [
  { from: 'hip', to: 'shoulder', isArm: false },
  { from: 'shoulder', to: 'head', isArm: false },
  { from: 'shoulder', to: 'elbow', isArm: true },
  { from: 'elbow', to: 'wrist', isArm: true },
];

interface BodyOverlayProps {
  statusStore: LiveStatusStore;
  isMirrored: boolean;
  hasFrameBox: boolean;
}

/** The live skeleton and the body-frame box, aligned with the letterboxed camera picture. */
export function BodyOverlay({
  statusStore,
  isMirrored,
  hasFrameBox,
}: BodyOverlayProps): ReactElement {
  const [size, onLayout] = useElementSize();
  const { joints, aspectRatio } = useLiveStatus(statusStore, status => status);
  const width = aspectRatio
    ? Math.min(size.width, size.height * aspectRatio)
    : size.width;
  const height = aspectRatio ? width / aspectRatio : size.height;
  const isFramed = REQUIRED_PARTS.every(({ part }) => joints[part]);

  const getPosition = (part: BodyPart): Point | undefined => {
    const joint = joints[part];
    return (
      joint && {
        x: (isMirrored ? 1 - joint.x : joint.x) * width,
        y: joint.y * height,
      }
    );
  };

  return (
    <View aria-hidden onLayout={onLayout} style={styles.overlay}>
      {height > spacing.xxl && (
        <Svg width={width} height={height}>
          {hasFrameBox && (
            <Rect
              x={spacing.md}
              y={spacing.md}
              width={width - 2 * spacing.md}
              height={height - 2 * spacing.md}
              rx={radii.card}
              fill="none"
              stroke={isFramed ? colors.success : colors.text}
              strokeWidth={isFramed ? 5 : 2}
              strokeDasharray={isFramed ? undefined : '8 8'}
            />
          )}
          <G stroke={colors.text} strokeLinecap="round">
            {BONES.map(({ from, to, isArm }) => {
              const start = getPosition(from);
              const end = getPosition(to);
              return (
                start &&
                end && (
                  <Line
                    key={from + to}
                    x1={start.x}
                    y1={start.y}
                    x2={end.x}
                    y2={end.y}
                    strokeWidth={isArm ? 4 : 2.5}
                    opacity={isArm ? 1 : 0.6}
                  />
                )
              );
            })}
            {REQUIRED_PARTS.map(({ part }) => {
              const position = getPosition(part);
              return (
                position && (
                  <Circle
                    key={part}
                    cx={position.x}
                    cy={position.y}
                    r={5}
                    fill={colors.background}
                    strokeWidth={2.5}
                  />
                )
              );
            })}
          </G>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
