import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ProFeatureAccess } from '../../hooks/useProFeature';
import type { LucideIcon } from '../../theme/icons';
import { IconButton } from '../IconButton';
import { LockMark } from '../LockMark';

interface FrameButtonProps {
  icon: LucideIcon;
  label: string;
  access: ProFeatureAccess;
  onPress(): void;
}

/** A frame-by-frame control, which opens the paywall while it is locked. */
export function FrameButton({
  icon,
  label,
  access,
  onPress,
}: FrameButtonProps): ReactElement {
  return (
    <View>
      <IconButton
        variant="filled"
        icon={icon}
        label={access.isUnlocked ? label : `${label}, locked`}
        onPress={() => access.runWhenUnlocked(onPress)}
      />
      {!access.isUnlocked && <LockMark />}
    </View>
  );
}
